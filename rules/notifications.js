export const NOTIFICATION_KINDS = [
  "new_topic",
  "new_reply",
  "new_ad_from_followed",
  "new_service_from_followed",
  "new_ad_for_search",
  "price_drop",
  "verification_result",
  "ad_expiring",
  "moderation_notice",
];
