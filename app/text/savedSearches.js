import { SAVED_SEARCH_LIMITS } from "@tarim-agi/rules/limits";

export const SAVED_SEARCHES = {
  title: "Kayıtlı aramalarım",
  save: "Bu aramayı kaydet",
  saveBriefly: "Kaydet",
  isSaved: "Bu arama kayıtlı",
  isSavedBriefly: "Kayıtlı",
  saved: "Arama kaydedildi. Uyan yeni ilanları size haber vereceğiz.",
  remove: (name) => `Kayıtlı aramayı sil: ${name}`,
  removed: "Kayıtlı arama silindi.",
  undo: "Geri al",
  everything: "Tüm ilanlar",
  about: (count) =>
    `Bunlara uyan yeni bir ilan çıkınca size haber veririz. ${SAVED_SEARCH_LIMITS.perAccount} aramadan ${count} tanesini kullandınız.`,
  empty: {
    title: "Henüz kayıtlı aramanız yok",
    message: "Pazar’da aradığınızı yazıp “Kaydet”e dokunun. Uyan yeni bir ilan çıkınca size haber verelim.",
  },
};
