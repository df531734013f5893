import { INBOX_TITLES } from "#/text/inboxTitles";

export default [
  { name: "Inbox", path: "bildirimler", title: INBOX_TITLES.inbox, needsAccount: true },
  {
    name: "NotificationSettings",
    path: "bildirimler/ayarlar",
    title: INBOX_TITLES.settings,
    needsAccount: true,
  },
];
