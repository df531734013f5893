import { WORDING } from "@tarim-agi/rules/wording";

export const COMMON = {
  back: WORDING.back,
  close: "Kapat",
  dismiss: "Uyarıyı gizle",
  cancel: "Vazgeç",
  save: "Kaydet",
  continue: "Devam",
  retry: "Yeniden dene",
  edit: "Düzenle",
  remove: "Sil",
  share: WORDING.share,
  copy: "Kopyala",
  choose: "Seçin",
  help: "Yardım",
  loading: "Yükleniyor",
  searching: "Yeni sonuçlar yükleniyor…",
  optional: "(isteğe bağlı)",
  showPassword: "Şifreyi göster",
  hidePassword: "Şifreyi gizle",
  clearSearch: "Aramayı temizle",
  linkCopied: "Bağlantı kopyalandı.",
  slideBack: "Sola kaydır",
  slideOn: "Sağa kaydır",
  mainMenu: WORDING.mainMenu,
  demo: WORDING.demo,
  removeChoice: (label) => `${label} seçimini kaldır`,
  offline: {
    banner: "Çevrimdışısınız. Kayıtlı sayfalar gösteriliyor.",
    cannotWrite: "Çevrimdışısınız. Bağlantı gelince yeniden deneyin.",
    interrupted: "Bağlantı koptuğu için işlem yarım kaldı. Yeniden deneyin.",
    title: "Bağlantı yok",
    message: "Bu sayfa cihazınızda kayıtlı değil. Bağlantı gelince kendiliğinden yüklenir.",
  },
  failure: {
    title: "Yüklenemedi",
    timeout: "Sunucu zamanında yanıt vermedi. Bağlantınızı kontrol edip yeniden deneyin.",
    unknown: "Beklenmeyen bir sorun oluştu. Yeniden deneyin.",
    stale: "Yenilenemedi. Son kaydedilen hâli gösteriliyor.",
  },
  missing: {
    title: "Bulunamadı",
    message: "Bağlantı hatalı veya içerik kaldırılmış olabilir.",
  },
  crash: {
    title: "Bu sayfa açılamadı",
    message: "Bağlantınızı kontrol edip yeniden deneyin. Taslaklarınız güvende.",
  },
  leaveUnsaved: {
    title: "Kaydetmeden çıkılsın mı?",
    message: "Yaptığınız değişiklikler kaybolur.",
    confirmLabel: "Kaydetmeden çık",
  },
};

/** An error's message for a place where it stays: "you are offline" would outlast the connection's return. */
export const lastingMessage = (error) =>
  error.code === "offline" ? COMMON.offline.interrupted : error.message;
