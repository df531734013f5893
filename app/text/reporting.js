export const REPORTING = {
  questions: {
    ad: "Bu ilanda sorun nedir?",
    service: "Bu hizmette sorun nedir?",
    profile: "Bu profilde sorun nedir?",
    topic: "Bu konuda sorun nedir?",
    reply: "Bu yanıtta sorun nedir?",
  },
  note: "Açıklama",
  privacy: "Şikâyetinizi yalnızca moderatörler görür. Adınız karşı tarafa bildirilmez.",
  submit: "Şikâyeti gönder",
  sent: {
    title: "Şikâyetiniz alındı",
    message: "Teşekkür ederiz. Bir moderatör inceleyip karar verecek.",
    backLabel: "Geri dön",
  },
};
