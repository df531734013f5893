import { EXPERT_TITLES as TITLES } from "#/text/expertTitles";

export default [
  { name: "BusinessPage", path: "profil/:id", title: TITLES.businessPage },
  { name: "Followers", path: "profil/:id/takipciler", title: TITLES.followers },
  { name: "Following", path: "profil/:id/takip", title: TITLES.following },
  { name: "PeopleSearch", path: "kisiler", title: TITLES.peopleSearch },
];
