export { default as Explore } from "./ExploreScreen";
