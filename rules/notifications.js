/** Notices of the other kinds come from the service, and always show, since they may explain a hiding. */
export const KINDS_ABOUT_POSTS = [
  "new_topic",
  "new_reply",
  "new_ad_from_followed",
  "new_service_from_followed",
  "new_ad_for_search",
  "price_drop",
];

export const NOTIFICATION_KINDS = [
  ...KINDS_ABOUT_POSTS,
  "verification_result",
  "ad_expiring",
  "moderation_notice",
];
