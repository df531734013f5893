import { counted, MARKET_WORDING as SHARED } from "@tarim-agi/rules/marketWording";
import { formatLira, formatLiraRange } from "@tarim-agi/rules/money";
import { formatDecimal } from "@tarim-agi/rules/numbers";
import { KILOGRAMS_IN } from "@tarim-agi/rules/units";

import { PLACES } from "./places";

const weight = (kg) =>
  kg < KILOGRAMS_IN.ton ? `${formatDecimal(kg)} kg` : `${formatDecimal(kg / KILOGRAMS_IN.ton)} ton`;

export const MARKET = {
  showAsList: "Liste görünümü",
  count: SHARED.count,
  mentions: "Aradığınız kelimenin geçtiği diğer ilanlar",
  search: {
    label: SHARED.search,
    suggestions: "Öneriler",
    recent: "Son aramalarınız",
    forget: "Son aramaları sil",
    asTyped: (typed) => `Hayır, “${typed}” ara`,
    corrected: "Yazımı düzelterek ara",
  },
  shortCategories: SHARED.shortCategories,
  sort: {
    title: "Sıralama",
    sheetTitle: "Sıralama ve görünüm",
    label: SHARED.sortedBy,
    names: { yeni: SHARED.newest, ucuz: "En ucuz", pahali: "En pahalı", yakin: "En yakın" },
    perKgNames: { ucuz: "Kilosu en ucuz", pahali: "Kilosu en pahalı" },
  },
  perKg: { label: "Kilo fiyatına göre", about: "Kilosu belli olmayan ilanlar gösterilmez." },
  filters: {
    title: SHARED.filters,
    category: "Kategori",
    everyCategory: "Tüm kategoriler",
    all: SHARED.allCategories,
    any: "Fark etmez",
    radius: "Uzaklık",
    km: (km) => `${km} km`,
    within: (km, place) => (place ? `${place} + ${km} km` : `${km} km yakınımda`),
    around: (place) => `${place} merkezinden ölçülür.`,
    aroundDevice: "Konumunuzdan ölçülür.",
    aroundNothing: "Uzaklığı ölçebilmemiz için bir il seçin.",
    minKg: "En az miktar",
    weight,
    atLeast: (kg) => `En az ${weight(kg)}`,
    terms: "Satış koşulları",
    min: (isPerKg) => (isPerKg ? "En az (₺/kg)" : "En az fiyat (₺)"),
    max: (isPerKg) => (isPerKg ? "En çok (₺/kg)" : "En çok fiyat (₺)"),
    priceRange({ min, max }, isPerKg) {
      const unit = isPerKg ? "/kg" : "";
      if (max === undefined) return `En az ${formatLira(min)}${unit}`;
      return min === undefined ? `En çok ${formatLira(max)}${unit}` : formatLiraRange(min, max) + unit;
    },
    only: (province) => `Yalnız ${province}`,
    clear: "Temizle",
    show: (summary) => {
      if (!summary) return "İlanları göster";
      return summary.count === 0 ? "Uyan ilan yok" : `${counted(summary)} ilanı göster`;
    },
  },
  goingPrice: {
    source: ({ productName, sellers }) => `${productName} · ${formatDecimal(sellers)} satıcı`,
    range: ({ low, high }) => `İlanlarda kilosu genelde ${formatLiraRange(low, high)}`,
  },
  noMatch: {
    title: (q) => (q ? `“${q}” için ilan bulunamadı` : "Bu filtrelere uyan ilan yok"),
    message: "Başka bir kelime deneyin veya daha geniş bir bölgeye bakın.",
    wider: ({ q, province, radius }, labels) =>
      `Şu aramada ilan var: ${[q && `“${q}”`, !province && !radius && PLACES.everywhere, ...labels].filter(Boolean).join(" · ")}`,
    clear: "Filtreleri temizle",
  },
  none: SHARED.none,
};
