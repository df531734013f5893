import { TABS } from "@tarim-agi/rules/wording";

export default [{ name: "Explore", ...TABS.explore }];
