import { MARKET_WORDING } from "@tarim-agi/rules/marketWording";

export const PRICES = {
  title: MARKET_WORDING.prices,
  search: "Ürün adı",
  change: (percent) =>
    percent === 0
      ? "Geçen haftayla aynı"
      : `Bir haftada %${Math.abs(percent)} ${percent > 0 ? "arttı" : "düştü"}`,
  none: "Henüz fiyatı belli bir ürün yok",
  noMatch: (typed) => `“${typed}” için fiyat yok`,
};
