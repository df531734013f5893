import { formatDecimal } from "@tarim-agi/rules/numbers";
import { WORDING } from "@tarim-agi/rules/wording";

export const EXPLORE = {
  search: "Ad, meslek veya yer ara",
  showList: "Liste",
  showMap: "Harita",
  nearMe: "Yakınımda",
  radius: (km) => (km ? `${km} km` : WORDING.everywhere),
  openPage: "Profili gör",
  more: "Daha fazla göster",
  noMatch: { title: "Kimse bulunamadı", message: "Daha geniş bir alanda veya başka bir adla arayın." },
  clear: "Filtreleri temizle",
  none: {
    title: "Henüz kimse yok",
    message: "Katılan çiftçiler ve uzmanlar burada, size en yakın olandan başlayarak sıralanır.",
  },
};

export const MAP = {
  label: "Çiftçi ve uzman haritası",
  zoomIn: "Yakınlaştır",
  zoomOut: "Uzaklaştır",
  wholeCountry: "Tüm Türkiye’yi göster",
  you: "Uzaklıkların ölçüldüğü nokta",
  nobodyHere: "Bu bölgede kimse bulunamadı.",
  simplified: "Ayrıntılı harita yüklenemedi.",
  failed: "Harita yüklenemedi. Listeyi kullanabilir veya yeniden deneyebilirsiniz.",
  pinsFailed: "Kişiler yüklenemedi.",
  pinsOffline: "Bu seçime uyan kişiler bağlantı gelince gösterilir.",
  attribution: "© OpenStreetMap katkıda bulunanlar",
  mapboxControls: { canvas: "Harita", logo: "Mapbox logosu", sources: "Harita kaynakları" },
  count: (count) => (count < 1000 ? String(count) : `${Math.floor(count / 1000)} bin`),
  person: (name, type) => `${name}, ${type}`,
  group: (place, count) => `${place}: ${formatDecimal(count)} kişi`,
  around: (place) => `${place} ve çevresi`,
};
