import { WORDING } from "@tarim-agi/rules/wording";

// What the first web load needs of these screens. Their other wording loads on demand.
export const TRUST_TITLES = {
  report: WORDING.report,
  blocked: "Engellediklerim",
  freeUse: "Ücretsiz kullanım sözümüz",
  privacy: "Gizlilik ve verilerim",
  deletion: "Hesabımı sil",
  moderation: "Moderasyon",
  moderatedItem: "Moderatör işlemleri",
  waiting: (count) => `${count} iş karar bekliyor`,
  review: "Doğrulama başvurusu",
  terms: "Kullanım koşulları",
  about: "Hakkında ve lisanslar",
};
