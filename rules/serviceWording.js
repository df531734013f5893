import { coversCountry, provincesIn } from "./serviceArea.js";
import { WORDING } from "./wording.js";

// How a service reads, in the app and on the pages that the server renders.

export const CATEGORY_ICONS = {
  101: "leaf-outline",
  102: "bug-outline",
  103: "layers-outline",
  104: "water-outline",
  105: "thermometer-outline",
  106: "cut-outline",
  107: "paw-outline",
  108: "nutrition-outline",
  109: "scan-outline",
  110: "construct-outline",
  111: "document-text-outline",
  112: "ribbon-outline",
};

/** "Tüm Türkiye", "Karaman, Konya", or past `most` names "Adana, Aksaray, Ankara ve 9 il daha". */
export function areaName(provinceIds, most = Infinity) {
  if (coversCountry(provinceIds)) return WORDING.everywhere;
  const names = provincesIn(provinceIds).map(({ name }) => name);
  const listed = names.slice(0, most).join(", ");
  return names.length > most ? `${listed} ve ${names.length - most} il daha` : listed;
}

const PROVINCES_NAMED = 3;

/** What a service's card says beneath its title, on two lines. */
export const areaAndPrice = ({ areaProvinceIds, priceNote }) =>
  [areaName(areaProvinceIds, PROVINCES_NAMED), priceNote].filter(Boolean).join("\n");

export const OTHER_SERVICES_SHOWN = 3;

export const SERVICE_WORDING = {
  description: "Açıklama",
  area: "Hizmet bölgesi",
  price: "Ücret",
  askForPrice: "Uzmana sorun",
  others: "Uzmanın diğer hizmetleri",
  noPhone: "Bu uzman telefon numarası eklememiş.",
  whatsAppMessage: ({ title }) => `Merhaba, Tarım Ağı’ndaki “${title}” hizmetiniz için yazıyorum.`,
};
