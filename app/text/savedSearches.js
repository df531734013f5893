import { SAVED_SEARCH_LIMITS } from "@tarim-agi/rules/limits";

export const SAVED_SEARCHES = {
  title: "Kayıtlı aramalarım",
  save: "Bu aramayı kaydet",
  saveBriefly: "Kaydet",
  isSaved: "Bu arama kayıtlı",
  isSavedBriefly: "Kayıtlı",
  saved: (q) => `${q ? `“${q}” araması` : "Arama"} kaydedildi. Yeni ilan çıkınca haber vereceğiz.`,
  remove: (name) => `Kayıtlı aramayı sil: ${name}`,
  removed: "Kayıtlı arama silindi.",
  undo: "Geri al",
  everything: "Tüm ilanlar",
  about: `Bunlara uyan yeni bir ilan çıkınca size haber veririz. En çok ${SAVED_SEARCH_LIMITS.perAccount} arama kaydedebilirsiniz.`,
  empty: {
    title: "Henüz kayıtlı aramanız yok",
    message: "Pazar’da aradığınızı yazıp “Kaydet”e dokunun. Uyan yeni bir ilan çıkınca size haber verelim.",
  },
};
