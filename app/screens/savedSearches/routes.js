import { SAVED_SEARCHES } from "#/text/savedSearches";

export default [
  { name: "SavedSearches", path: "hesap/aramalarim", title: SAVED_SEARCHES.title, needsAccount: true },
];
