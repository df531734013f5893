export const EXPLORE_TITLE = "Keşfet";
