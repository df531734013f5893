export const INBOX_TITLES = {
  inbox: "Bildirimler",
  settings: "Bildirim ayarları",
  bell: (unread) => (unread ? `Bildirimler, ${unread} okunmamış` : "Bildirimler"),
};
