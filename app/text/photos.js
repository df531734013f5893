import { WORDING } from "@tarim-agi/rules/wording";

export const PHOTOS = {
  label: "Fotoğraflar",
  add: "Ekle",
  addLabel: "Fotoğraf ekle",
  camera: "Fotoğraf çek",
  library: "Galeriden seç",
  cover: "Kapak",
  makeCover: "Kapak yap",
  earlier: "Öne al",
  later: "Arkaya al",
  remove: "Fotoğrafı kaldır",
  retry: "Yeniden dene",
  preparing: "Fotoğraf hazırlanıyor",

  previous: WORDING.previousPhoto,
  next: WORDING.nextPhoto,
  zoomIn: "Yakınlaştır",
  zoomOut: "Uzaklaştır",
  openSettings: "Ayarlar",
  cameraDenied: "Kamera izni yok. Ayarlardan izin verebilir veya galeriden seçebilirsiniz.",
  elsewhere: "Başka cihazda",
  blockedElsewhere: "Başka cihazda bekleyen fotoğraf var.",
  waitingElsewhere: (count) =>
    `${count} fotoğraf başka bir cihazınızda bekliyor. Uygulamayı orada açın veya bu fotoğrafları kaldırın.`,
  waiting: "Fotoğraflar yükleniyor…",
  blocked: "Yüklenemeyen fotoğraf var. Yeniden deneyin veya kaldırın.",
  progress: (share) => `%${Math.round(share * 100)}`,
  numbered: (number) => `${number}. fotoğraf`,
  failed: (number) => `${number}. fotoğraf yüklenemedi, yeniden dene`,
  enlarge: WORDING.enlargePhoto,
  tooMany: (max) => `En çok ${max} fotoğraf ekleyebilirsiniz. Fazlası alınmadı.`,
  unreadable: (name) =>
    `${name ?? "Bu dosya"} fotoğraf olarak açılamadı. JPEG, PNG veya WebP bir fotoğraf seçin.`,
};
