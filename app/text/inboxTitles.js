import { WORDING } from "@tarim-agi/rules/wording";

export const INBOX_TITLES = {
  inbox: WORDING.inbox,
  settings: "Bildirim ayarları",
  bell: (unread) => (unread ? `Bildirimler, ${unread} okunmamış` : WORDING.inbox),
};
