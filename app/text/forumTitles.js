export const FORUM_TITLES = {
  forums: "Forum",
  topics: "Konular",
  topic: "Konu",
  drafts: "Forum taslakları",
  newTopic: "Konu aç",
};
