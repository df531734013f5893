/** The first load needs these titles, and none of their screens' other wording. */
export const AD_TOOL_TITLES = {
  newAd: "İlan ver",
  published: "İlanınız yayında",
  priceList: "Fiyatları güncelle",
  spreadsheet: "Excel ile yükle",
};
