import { distanceKm } from "@tarim-agi/rules/distance";
import { formatDecimal } from "@tarim-agi/rules/numbers";
import { districtOf, placeName, provinceOf } from "@tarim-agi/rules/places";
import { WORDING } from "@tarim-agi/rules/wording";

const NO_DEVICE_POINT = {
  denied: "Konum izni yok.",
  blocked: "Konum izni yok.",
  off: "Konum kapalı.",
  silent: "Konum alınamadı.",
};

/** "Karatay", but "Rize" for a province's central district or for the whole of it. */
export function shortPlaceName({ provinceId, districtId }) {
  const district = districtOf(districtId)?.name;
  return district && district !== "Merkez" ? district : provinceOf(provinceId).name;
}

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
  everywhere: WORDING.everywhere,
  everyDistrict: "Tüm ilçeler",
  provinceSearch: "İl adı veya plaka",
  noSuchProvince: "Bu adla bir il yok. Yazımı kontrol edin.",
  provinceFirst: "Önce il seçin",
  banner: {
    line(problem, place) {
      const cause = NO_DEVICE_POINT[problem];
      if (!place) return cause ? `${cause} İlinizi seçin` : "Yakındakiler için yerinizi seçin";
      const name = shortPlaceName(place);
      return cause ? `${cause} Yeriniz: ${name}` : `Uzaklıklar ${name} merkezinden`;
    },
    locating: "Konumunuz aranıyor…",
    title: "Neredesiniz?",
    measuredFrom: (place) => `Uzaklıklar şimdilik ${placeName(place)} merkezine göre.`,
    allow: "Konumumu kullan",
    reason: {
      title: "Konumunuz kullanılsın mı?",
      message:
        "Konumunuz yalnızca yakındakileri bulmak için kullanılır. Yaklaşık 1 km’ye yuvarlanır, saklanmaz ve kimseye gösterilmez.",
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
