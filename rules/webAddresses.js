/** The first segment of each of the web app's addresses. They are Turkish, so none meets an API route. */
export const WEB_SECTIONS = [
  "",
  "giris",
  "pazar",
  "fiyatlar",
  "ilan",
  "ilan-ver",
  "uzmanlar",
  "hizmet",
  "hizmet-ekle",
  "profil",
  "kisiler",
  "forum",
  "konu",
  "konu-ac",
  "kesfet",
  "bildirimler",
  "hesap",
  "hesap-silme",
  "moderasyon",
  "ucretsiz",
  "gizlilik",
  "kosullar",
  "hakkinda",
];

/** The addresses without an id that search engines may index. */
export const PUBLIC_SECTIONS = [
  "",
  "pazar",
  "fiyatlar",
  "uzmanlar",
  "forum",
  "ucretsiz",
  "gizlilik",
  "kosullar",
  "hakkinda",
];
