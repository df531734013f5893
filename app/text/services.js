import { SERVICE_LIMITS } from "@tarim-agi/rules/limits";
import { areaName, SERVICE_WORDING } from "@tarim-agi/rules/serviceWording";

export { areaName };

export const SERVICES = {
  search: "Hizmet, meslek veya yer ara",
  verified: "Doğrulanmış",
  verifiedOnly: "Yalnız doğrulanmış",
  category: "Kategori",
  everyCategory: "Tüm kategoriler",
  servedProvince: "Hizmet verilen il",
  chosen: (filter, choice) => `${filter}: ${choice}`,
  none: {
    title: "Henüz hizmet yok",
    message: "Eklenen hizmetler burada, size en yakın olandan başlayarak sıralanır.",
  },
  askInForum: "Sorunuzu forumda sorun",
  noMatch: { title: "Uygun hizmet bulunamadı", message: "Aramayı genişletmeyi deneyin." },
  widen: {
    province: "Tüm Türkiye’de ara",
    verified: "Doğrulanmamışları da göster",
    category: "Tüm kategorilerde ara",
    people: "Kişiler arasında ara",
    all: "Filtreleri temizle",
  },
  shareText: ({ title, owner }) => `${title} · ${owner.displayName}`,
  detail: SERVICE_WORDING,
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
  phone: {
    label: "Telefon numaranız",
    hint: "Profilinizde numara yok. Yazmazsanız üreticiler size ulaşamaz.",
  },
  publish: "Yayınla",
  full: `En çok ${SERVICE_LIMITS.perExpert} hizmetiniz olabilir. Yenisini yayınlamak için birini silin.`,
};

export const EXPERTS_ONLY = {
  title: "Bu sayfa uzmanlar için",
  message: "Tarım alanında hizmet veriyorsanız profil türünüzü Uzman yapın. Ücretsizdir.",
  action: "Profilimi düzenle",
};
