import { AD_LIMITS } from "@tarim-agi/rules/limits";

export const OWN_ADS = {
  title: "İlanlarım",
  undo: "Geri al",
  markSold: "Sattım",
  renew: "Süreyi uzat",
  renewAbout: `Süresi yeniden ${AD_LIMITS.lifeDays} gün olur`,
  relist: "Yeniden yayınla",
  renewAll: "Süreleri uzat",
  changePrice: "Fiyatı değiştir",
  newPrice: "Yeni fiyat",
  duplicate: "Kopyasını oluştur",
  more: "Diğer işlemler",
  moreFor: (title) => `Diğer işlemler: ${title}`,
  placesUsed: (used) => `Yayındaki ilanlar: ${used} / ${AD_LIMITS.active}`,
  offSale: {
    message: (count) => `${count} ilanınız yayından kalktı. Yeniden yayınlayabilirsiniz.`,
    action: "İlanları gör",
  },
  daysLeft: (days) => `${days} gün kaldı`,
  listedFor: (days) => `İlanınız yayında. ${days} gün kaldı.`,
  tabs: {
    active: "Yayında",
    sold: "Satılan",
    expired: "Yayından kalkan",
    hidden: "Gizlenen",
    drafts: "Taslaklar",
  },
  empty: {
    active: { title: "Yayında ilanınız yok", message: "İlan vermek ücretsizdir ve bir dakika sürer." },
    sold: { title: "Satılan ilanınız yok", message: "“Sattım” dediğiniz ilanlar burada durur." },
    expired: {
      title: "Yayından kalkan ilanınız yok",
      message: `İlanlar son güncellemeden ${AD_LIMITS.lifeDays} gün sonra yayından kalkar.`,
    },
    hidden: {
      title: "Gizlenen ilanınız yok",
      message: "Bir ilanınız gizlenirse nedenini burada görürsünüz.",
    },
    drafts: {
      title: "Taslağınız yok",
      message: "Yarım bıraktığınız ilanlar kendiliğinden buraya kaydedilir.",
    },
  },
  causes: {
    expired: "Süresi doldu. Yeniden yayınlayabilirsiniz.",
    reports: "Şikâyetler nedeniyle inceleniyor. Sonucu size bildireceğiz.",
    moderator: "Moderatör tarafından kaldırıldı.",
    type_change: "Profil türünüz değişince yayından kalktı. Çiftçi profiliyle yeniden yayınlayabilirsiniz.",
    deletion_request: "Hesap silme isteğiniz nedeniyle gizli.",
    owner_moderated: "Profilinizle birlikte moderatör tarafından gizlendi.",
    no_place: "İlan sınırınız dolduğu için bekliyor. Yer açıp yeniden yayınlayın.",
  },
  removeQuestion: {
    title: "İlan silinsin mi?",
    message: "Silinen ilan geri getirilemez. Ürünü sattıysanız “Sattım” diyebilirsiniz.",
    confirmLabel: "İlanı sil",
  },
  done: {
    sold: (title) => `“${title}” satıldı olarak işaretlendi.`,
    renewed: `İlanınız ${AD_LIMITS.lifeDays} gün daha yayında.`,
    removed: "İlan silindi.",
    saved: "İlanınız güncellendi.",
    renewedAll: ({ renewed, left }) =>
      `${renewed} ilanın süresi uzatıldı.${left > 0 ? ` ${left} ilan için yer kalmadı.` : ""}`,
  },
};

export const NO_PHONE = {
  notice: { title: "Alıcılar size ulaşamıyor.", message: "Profilinizde telefon numarası yok." },
  show: (phone) => `${phone} görünsün`,
  add: "Numara ekle",
  addAnother: "Başka numara",
  decline: "İstemiyorum",
  added: "Numaranız artık ilanlarınızda görünüyor.",
  declined: "İsterseniz numaranızı sonradan profilinizden ekleyebilirsiniz.",
};
