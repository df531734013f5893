export const KIND_ICONS = {
  new_topic: "chatbubbles-outline",
  new_reply: "chatbubble-ellipses-outline",
  new_ad_from_followed: "pricetags-outline",
  new_service_from_followed: "briefcase-outline",
  new_ad_for_search: "bookmark-outline",
  price_drop: "trending-down-outline",
  verification_result: "shield-checkmark-outline",
  ad_expiring: "time-outline",
  moderation_notice: "flag-outline",
};
