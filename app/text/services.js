import { SERVICE_LIMITS } from "@tarim-agi/rules/limits";
import { districtOf } from "@tarim-agi/rules/places";

import { shortPlaceName } from "./places";

export const SERVICES = {
  search: "Hizmet veya uzman ara",
  verified: "Doğrulanmış",
  category: "Kategori",
  // By category, the most urgent first.
  mainKinds: new Map([
    [107, "Veteriner"],
    [102, "Bitki sağlığı"],
    [101, "Danışman"],
    [103, "Toprak"],
    [104, "Sulama"],
    [110, "Makine"],
    [111, "Hibe"],
  ]),
  filters: {
    title: "Filtreler",
    comesHome: "İlçeme gelenler",
    verifiedOnly: "Yalnız doğrulanmış",
    everyCategory: "Tüm kategoriler",
    province: "Hizmet verilen il",
    clear: "Temizle",
    show: "Uzmanları göster",
  },
  comesHome: "İlçenize geliyor",
  comesTo: (districtId) => `${shortPlaceName({ ...districtOf(districtId), districtId })} bölgesine geliyor`,
  showMore: (count) => `${count} hizmet daha göster`,
  none: {
    title: "Henüz hizmet yok",
    message: "Eklenen hizmetler burada, size en yakın olandan başlayarak sıralanır.",
  },
  askInForum: "Sorunuzu forumda sorun",
  noMatch: { title: "Uygun hizmet bulunamadı", message: "Aramayı genişletmeyi deneyin." },
  widen: {
    availableNow: "Şu an kapalı olanları da göster",
    district: "İlin tamamında ara",
    province: "Tüm Türkiye’de ara",
    verified: "Doğrulanmamışları da göster",
    category: "Tüm kategorilerde ara",
    people: "Kişiler arasında ara",
    all: "Filtreleri temizle",
  },
  shareText: ({ title, owner }) => `${title} · ${owner.displayName}`,
  whatsAppMessage: ({ title }) => `Merhaba, Tarım Ağı’ndaki “${title}” hizmetiniz için yazıyorum.`,
};

export const OWN_SERVICES = {
  add: "Ekle",
  placesUsed: (used) => `${used} hizmet · En çok ${SERVICE_LIMITS.perExpert} hizmet ekleyebilirsiniz`,
  status: { active: "Yayında", paused: "Duraklatıldı", hidden: "Gizli" },
  pause: "Duraklat",
  resume: "Yayına al",
  removeLabel: (title) => `Sil: ${title}`,
  empty: {
    title: "Henüz hizmetiniz yok",
    message: "Bir hizmet ekleyin, çevrenizdeki üreticiler sizi bulsun.",
  },
  paused: "Bu hizmeti duraklattınız. Yayına alana kadar başkaları göremez.",
  noPhone: "Profilinizde telefon numarası olmadığı için üreticiler size ulaşamıyor.",
  typeChanged: "Profil türünüz değişince yayından kalktı. Yeniden Uzman olursanız geri gelir.",
  removeQuestion: {
    title: "Hizmet silinsin mi?",
    message: "Silinen hizmet geri getirilemez. Ara vermek istiyorsanız duraklatabilirsiniz.",
    confirmLabel: "Hizmeti sil",
  },
  draft: "Taslak",
  done: {
    published: "Hizmetiniz yayında.",
    saved: "Hizmetiniz güncellendi.",
    paused: "Hizmet duraklatıldı.",
    resumed: "Hizmet yeniden yayında.",
    removed: "Hizmet silindi.",
  },
};

export const SERVICE_EDITOR = {
  editTitle: "Hizmeti düzenle",
  title: "Başlık",
  titleExample: "Örnek: Toprak analizi ve gübre planı",
  descriptionExample: "Ne yapıyorsunuz, nasıl çalışıyorsunuz?",
  priceNote: "Ücret notu",
  priceNoteExample: "Örnek: İlk görüşme ücretsiz",
  chooseProvinces: "İl seç",
  provincesChosen: (count) => (count > 0 ? `Tamam (${count} il)` : "Tamam"),
  moreProvinces: (count) => `${count} il daha`,
  districts: "Gittiğiniz ilçeler",
  chooseDistricts: "Yalnız bazı ilçelere gidiyorsanız onları seçin",
  districtsChosen: (count) => `Tamam (${count > 0 ? `${count} ilçe` : "tüm ilçeler"})`,
  narrow: { label: "İlçe seç", about: "İlçe seçmediğiniz illerin tamamına gidersiniz" },
  phone: {
    label: "Telefon numaranız",
    hint: "Profilinizde numara yok. Yazmazsanız üreticiler size ulaşamaz.",
  },
  publish: "Yayınla",
  full: `En çok ${SERVICE_LIMITS.perExpert} hizmetiniz olabilir. Yenisini yayınlamak için birini silin.`,
};

export const HOURS = {
  onCall: { label: "7/24 acil çağrı alıyorum", about: "Gece ve hafta sonu da sizi arayabilirler" },
  weekly: { label: "Çalışma saatlerimi göster", about: "Bu saatlerde “Şu an açık” görünürsünüz" },
  shortDays: ["Pzt", "Sal", "Çar", "Per", "Cum", "Cmt", "Paz"],
  period: (number) => `${number}. saat aralığı`,
  opens: "Açılış",
  closes: "Kapanış",
  overnight: ({ closes }) => `Kapanış ertesi gün saat ${closes}.`,
  add: "Başka gün veya saat ekle",
  remove: "Bu aralığı kaldır",
  saved: "Çalışma saatleriniz kaydedildi.",
};

export const EXPERTS_ONLY = {
  title: "Bu sayfa uzmanlar için",
  message: "Tarım alanında hizmet veriyorsanız profil türünüzü Uzman yapın. Ücretsizdir.",
  action: "Profilimi düzenle",
};
