// What the first web load needs of these screens. Their other wording loads on demand.
export const TRUST_TITLES = {
  report: "Şikâyet et",
  blocked: "Engellediklerim",
  freeUse: "Ücretsiz kullanım sözümüz",
  privacy: "Gizlilik ve verilerim",
  deletion: "Hesabımı sil",
  moderation: "Moderasyon",
  review: "Doğrulama başvurusu",
  terms: "Kullanım koşulları",
  about: "Hakkında ve lisanslar",
};

export const SAFETY_NOTE = {
  title: "Önceden kapora göndermeyin.",
  message: "Ürünü veya işi görmeden ödeme yapmayın. Tarım Ağı sizden hiçbir zaman para istemez.",
};
