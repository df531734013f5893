export { default as ForumDrafts } from "./ForumDraftsScreen";
export { default as ForumList } from "./ForumListScreen";
export { default as TopicDetail } from "./TopicDetailScreen";
export { default as TopicEditor } from "./TopicEditorScreen";
export { default as TopicList } from "./TopicListScreen";
