export { default as LiveUpdates } from "./LiveUpdates";
export { default as Inbox } from "./NotificationListScreen";
export { default as NotificationSettings } from "./PushSettingsScreen";
