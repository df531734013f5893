export { default as AdEditor } from "./AdEditorScreen";
export { default as AdPublished } from "./AdPublishedScreen";
export { default as Favourites } from "./FavouritesScreen";
export { default as OwnAds } from "./OwnAdsScreen";
export { default as PriceList } from "./PriceListScreen";
export { default as Spreadsheet } from "./SpreadsheetScreen";
