import { distanceKm } from "@tarim-agi/rules/distance";
import { formatDecimal } from "@tarim-agi/rules/numbers";

const NO_DEVICE_POINT = {
  unasked: "",
  denied: "Konum izni yok. ",
  blocked: "Konum izni yok. ",
  off: "Konumunuz kapalı. ",
  silent: "Konumunuz bulunamadı. ",
};

/** How far `to` is from the viewer. A point has a `districtId` if it lies in, or stands for, a known district. */
export function distanceText(from, to) {
  const km = distanceKm(from, to);
  if (km >= 1) return `${formatDecimal(Math.round(km))} km`;
  // From a district's centre, no distance at all means no more than this.
  return from.districtId && from.districtId === to.districtId ? "Aynı ilçe" : "1 km’den yakın";
}

export const PLACES = {
  province: "İl",
  district: "İlçe",
  everywhere: "Tüm Türkiye",
  everyDistrict: "Tüm ilçeler",
  provinceSearch: "İl adı veya plaka",
  noSuchProvince: "Bu adla bir il yok. Yazımı kontrol edin.",
  provinceFirst: "Önce il seçin",
  banner: {
    fallback: (problem, place) => `${NO_DEVICE_POINT[problem] ?? ""}Uzaklıklar ${place} merkezine göre.`,
    nowhere: (problem) =>
      `${NO_DEVICE_POINT[problem] ?? ""}En yakındakileri görmek için konumunuzu paylaşın veya ilinizi seçin.`,
    locating: "Konumunuz aranıyor…",
    allow: "Konumumu kullan",
    pickProvince: "İl seç",
    yourProvince: "Bulunduğunuz il",

    reason: {
      title: "Konumunuz kullanılsın mı?",
      message:
        "Yalnızca size en yakın olanları sıralamak için kullanılır. Yaklaşık 1 km’ye yuvarlanır, saklanmaz ve kimseye gösterilmez.",
      confirmLabel: "İzin ver",
    },
    blocked: {
      title: "Konum izni kapalı",
      message:
        "Konumunuzu kullanabilmemiz için telefonunuzun veya tarayıcınızın ayarlarından Tarım Ağı’na konum izni verin.",
      confirmLabel: "Ayarları aç",
    },
  },
};
