export { default as BusinessPage } from "./BusinessPageScreen";
export { default as Followers, default as Following } from "./FollowsScreen";
export { default as PeopleSearch } from "./PeopleSearchScreen";
