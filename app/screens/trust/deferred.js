export { default as AccountDeletion } from "./AccountDeletionScreen";
export { default as BlockedPeople } from "./BlockedPeopleScreen";
export { default as FreeUse } from "./FreeUseScreen";
export { default as Help } from "./HelpScreen";
export { default as Privacy } from "./PrivacyScreen";
export { default as Report } from "./ReportScreen";
