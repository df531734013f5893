import { TABS } from "@tarim-agi/rules/wording";

export const FORUM_TITLES = {
  forums: TABS.forum.title,
  topics: "Konular",
  topic: "Konu",
  drafts: "Forum taslakları",
  newTopic: "Konu aç",
};
