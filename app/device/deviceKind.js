/** "phone" or "computer", to tell a user where a draft was changed. */
export const DEVICE_KIND = "phone";
