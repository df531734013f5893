export const REPORTING = {
  note: "Açıklama",
  privacy: "Şikâyetinizi yalnızca moderatörler görür. Adınız karşı tarafa bildirilmez.",
  submit: "Şikâyeti gönder",
  sent: {
    title: "Şikâyetiniz alındı",
    message: "Teşekkür ederiz. Bir moderatör inceleyip karar verecek.",
    backLabel: "Geri dön",
  },
};
