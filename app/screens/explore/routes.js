import { EXPLORE_TITLE } from "#/text/exploreTitles";

export default [
  { name: "Explore", path: "kesfet", title: EXPLORE_TITLE, tab: { icon: "map-outline", activeIcon: "map" } },
];
