import { TABS } from "@tarim-agi/rules/wording";

import { ADS } from "#/text/ads";
import { AD_TOOL_TITLES } from "#/text/adToolTitles";
import { OWN_ADS } from "#/text/ownAds";

import AdDetailScreen from "./AdDetailScreen";
import AdListScreen from "./AdListScreen";

export default [
  { name: "AdList", ...TABS.market, component: AdListScreen },
  { name: "AdDetail", path: "ilan/:id", title: ADS.detail.title, component: AdDetailScreen },
  {
    name: "AdEditor",
    path: "ilan-ver",
    title: AD_TOOL_TITLES.newAd,
    needsAccount: true,
    signInReason: "ilan",
  },
  { name: "AdPublished", path: "ilan-ver/:id", title: AD_TOOL_TITLES.published, needsAccount: true },
  { name: "OwnAds", path: "hesap/ilanlarim", title: OWN_ADS.title, needsAccount: true },
  { name: "PriceList", path: "hesap/fiyatlarim", title: AD_TOOL_TITLES.priceList, needsAccount: true },
  { name: "Spreadsheet", path: "hesap/excel", title: AD_TOOL_TITLES.spreadsheet, needsAccount: true },
  { name: "Favourites", path: "hesap/favorilerim", title: ADS.favourites.title, needsAccount: true },
];
