const FORUM = { label: "Foruma git", tab: "ForumList" };

/**
 * Each kind of content that users publish and report, by the API's `targetType`.
 *
 * @typedef {object} ContentKind
 * @property {string} queryRoot The first part of its query keys.
 * @property {(item: { id, topicId?, replyId? }) => [string, object]} page The screen that shows one, with its params.
 * @property {{ label: string, tab: string }} home Where to go on from one that is missing.
 * @property {string} name
 * @property {string} ownerName
 * @property {string} reportQuestion
 */
export const CONTENT_KINDS = {
  ad: {
    queryRoot: "ads",
    page: ({ id }) => ["AdDetail", { id }],
    home: { label: "Pazara git", tab: "AdList" },
    name: "İlan",
    ownerName: "İlanın sahibi",
    reportQuestion: "Bu ilanda sorun nedir?",
  },
  service: {
    queryRoot: "services",
    page: ({ id }) => ["ServiceDetail", { id }],
    home: { label: "Uzmanlara git", tab: "ServiceList" },
    name: "Hizmet",
    ownerName: "Hizmetin sahibi",
    reportQuestion: "Bu hizmette sorun nedir?",
  },
  profile: {
    queryRoot: "profiles",
    page: ({ id }) => ["BusinessPage", { id }],
    home: { label: "Keşfet’e git", tab: "Explore" },
    name: "Profil",
    ownerName: "Hesap",
    reportQuestion: "Bu profilde sorun nedir?",
  },
  topic: {
    queryRoot: "topics",
    page: ({ id, replyId }) => ["TopicDetail", { id, ...(replyId && { yanit: replyId }) }],
    home: FORUM,
    name: "Konu",
    ownerName: "Konunun yazarı",
    reportQuestion: "Bu konuda sorun nedir?",
  },
  reply: {
    queryRoot: "replies",
    page: ({ id, topicId }) => ["TopicDetail", { id: topicId, yanit: id }],
    home: FORUM,
    name: "Yanıt",
    ownerName: "Yanıtın yazarı",
    reportQuestion: "Bu yanıtta sorun nedir?",
  },
};
