import { longDate } from "@tarim-agi/rules/dates";
import { formatDecimal } from "@tarim-agi/rules/numbers";
import { placeName } from "@tarim-agi/rules/places";

export const BUSINESS_PAGE = {
  website: "İnternet sitesi",
  exactPlace: "Tam konum",
  roughPlace: "Yaklaşık konum",
  roughPin: "İşaret, ilçenin merkezini gösteriyor.",
  coordinates: ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
  joined: (date) => `${longDate(date)} tarihinde katıldı`,
  whatsAppMessage: "Merhaba, size Tarım Ağı’ndaki sayfanızdan ulaşıyorum.",
  hidden: "Bu profil şu anda başkalarına gösterilmiyor.",
  blocked: "Bu kişiyi engellediniz.",
  solutions: "Çözüm",
  sections: { ads: "İlanlar", services: "Hizmetler", posts: "Forum yazıları" },
  empty: {
    ads: { title: "Yayında ilan yok", message: "Yeni ilanlar burada görünür." },
    services: { title: "Yayında hizmet yok", message: "Yeni hizmetler burada görünür." },
    posts: { title: "Henüz forum yazısı yok", message: "Açılan konular ve yazılan yanıtlar burada görünür." },
  },
};

export const PEOPLE_LISTS = {
  search: "Ad, meslek veya yer",
  province: "Bulunduğu il",
  noMatch: {
    title: "Kimse bulunamadı",
    message: "Adın ilk üç harfini yazmayı veya filtreleri temizlemeyi deneyin.",
  },
  empty: {
    followers: { title: "Henüz takipçi yok", message: "Bu sayfayı takip edenler burada görünür." },
    following: {
      title: "Takip edilen kimse yok",
      message: "Takip ettiğiniz kişilerin yeni ilan ve hizmetlerini size haber veririz.",
    },
  },
};

const NO_PERMISSION =
  "Konum izni yok. Telefonunuzun veya tarayıcınızın ayarlarından izin verip yeniden deneyin.";

export const EXACT_LOCATION = {
  label: "Tam konumum",
  shown: "Herkese açık",
  notShown: "Yalnızca ilçeniz görünüyor",
  locating: "Konumunuz aranıyor…",
  update: "Bulunduğum yerle güncelle",
  remove: "Tam konumu kaldır",
  show: "Konumumu göster",
  willBePublic: "Tam konumunuz herkese açık olacak",
  isPublic: "Tam konumunuz herkese açık",
  warning:
    "Kaydettiğiniz nokta sayfanızda ve haritada, giriş yapmamış ziyaretçiler dahil herkese gösterilir. Cihazınızın o anki konumu alınır; işletmenizdeyken kaydedin. İstediğiniz zaman kaldırabilirsiniz.",
  far: (km, place) =>
    `Bu nokta, profilinizdeki ${placeName(place)} merkezinden ${formatDecimal(Math.round(km))} km uzakta.`,
  farQuestion: { title: "İşletmeniz burada mı?", confirmLabel: "Evet, burayı kaydet" },
  saved: "Tam konumunuz artık sayfanızda.",
  removed: "Tam konumunuz silindi. Yalnızca ilçeniz görünüyor.",
  problems: {
    unasked: NO_PERMISSION,
    denied: NO_PERMISSION,
    blocked: NO_PERMISSION,
    off: "Konumunuz kapalı. Açıp yeniden deneyin.",
    silent: "Konumunuz bulunamadı. Açık bir alanda yeniden deneyin.",
  },
};
