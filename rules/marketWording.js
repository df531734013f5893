import { formatDecimal } from "./numbers.js";

// How the market's first page reads, in the app and as the server renders it.

export const counted = ({ count, countIsCapped }) => `${formatDecimal(count)}${countIsCapped ? "+" : ""}`;

export const MARKET_WORDING = {
  count: (summary, category) => [`${counted(summary)} ilan`, category].filter(Boolean).join(" · "),
  prices: "Fiyatlar",
  search: "Ürün ara",
  filters: "Filtreler",
  allCategories: "Tümü",
  newest: "En yeni",
  sortedBy: (name) => `Sıralama: ${name}`,
  // By category id. A tile has room for one word.
  shortCategories: {
    5: "Kuruyemiş",
    6: "Zeytin",
    7: "Endüstri",
    8: "Süt",
    9: "Kümes",
    10: "Arıcılık",
    11: "Hayvan",
    12: "Yem",
    13: "Tohum",
    14: "Gübre",
    15: "Makine",
    17: "Arazi",
  },
  none: {
    title: "Henüz ilan yok",
    message: "Çiftçilerin verdiği ilanlar burada görünecek. İlan vermek ücretsizdir.",
  },
};
