export { default as SavedSearches } from "./SavedSearchesScreen";
