export const DRAFTS = {
  untitled: "Başlıksız taslak",
  unfinished: (title) => `Yarım kalan bir taslağınız var: ${title}`,
  ofEdit: "Kaydedilmemiş düzenleme",
  onlyHere: "Yalnızca bu cihazda",
  resume: "Devam et",
  discard: "Taslağı sil",
  discardQuestion: {
    title: "Taslak silinsin mi?",
    message: "Silinen taslak geri getirilemez.",
    confirmLabel: "Taslağı sil",
  },
};
