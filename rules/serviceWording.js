import { hoursFacts } from "./hoursWording.js";
import { districtsIn } from "./places.js";
import { coversCountry, provincesIn } from "./serviceArea.js";
import { TYPE_NAMES, WORDING } from "./wording.js";

// How a service and its expert read, in the app and on the pages that the server renders.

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

export const OTHER_SERVICES_SHOWN = 3;

export const SERVICE_WORDING = {
  description: "Açıklama",
  area: "Hizmet bölgesi",
  price: "Ücret",
  askForPrice: "Uzmana sorun",
  others: "Uzmanın diğer hizmetleri",
  noPhone: "Bu uzman telefon numarası eklememiş.",
};

/** "Tüm Türkiye", "Karaman, Konya (Çumra, Meram)", or past `most` provinces "Adana, Ankara ve 9 il daha". */
function areaName({ areaProvinceIds, areaDistrictIds }, most = Infinity) {
  if (coversCountry(areaProvinceIds) && areaDistrictIds.length === 0) return WORDING.everywhere;
  const names = provincesIn(areaProvinceIds).map(({ id, name }) => {
    const districts = districtsIn(id).filter((district) => areaDistrictIds.includes(district.id));
    if (districts.length === 0) return name;
    const listed = districts.map((district) => district.name).join(", ");
    return `${name} (${districts.length > most ? `${districts.length} ilçe` : listed})`;
  });
  const listed = names.slice(0, most).join(", ");
  return names.length > most ? `${listed} ve ${names.length - most} il daha` : listed;
}

/** The profession that a moderator approved, else an expert's own word, marked as that, else the profile's type. */
export const professionOf = ({ verifiedProfession, profession, type }) =>
  verifiedProfession ?? (profession ? `${profession} (kendi beyanı)` : TYPE_NAMES[type]);

const PROVINCES_NAMED = 3;

/** What a service's card says beneath its title, on two lines. */
export const areaAndPrice = (service) =>
  [areaName(service, PROVINCES_NAMED), service.priceNote].filter(Boolean).join("\n");

/** A service's terms, each as `{ icon, label, value }`. */
export const serviceFacts = (service) => [
  { icon: "map-outline", label: SERVICE_WORDING.area, value: areaName(service) },
  {
    icon: "wallet-outline",
    label: SERVICE_WORDING.price,
    value: service.priceNote ?? SERVICE_WORDING.askForPrice,
  },
  ...hoursFacts(service.owner),
];
