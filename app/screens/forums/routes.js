import { TABS } from "@tarim-agi/rules/wording";

import { FORUM_TITLES } from "#/text/forumTitles";

export default [
  { name: "ForumList", ...TABS.forum },
  { name: "TopicList", path: "forum/:id", title: FORUM_TITLES.topics },
  { name: "TopicDetail", path: "konu/:id", title: FORUM_TITLES.topic },
  { name: "ForumDrafts", path: "hesap/forum-taslaklari", title: FORUM_TITLES.drafts, needsAccount: true },
  { name: "TopicEditor", path: "konu-ac", title: FORUM_TITLES.newTopic, needsAccount: true },
];
