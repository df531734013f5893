import { TRUST_TITLES } from "#/text/trustTitles";

export default [
  { name: "Moderation", path: "moderasyon", title: TRUST_TITLES.moderation, needsAccount: true },
  {
    name: "ModeratedItem",
    path: "moderasyon/icerik/:targetType/:targetId",
    title: TRUST_TITLES.moderatedItem,
    needsAccount: true,
  },
  {
    name: "VerificationReview",
    path: "moderasyon/basvuru/:id",
    title: TRUST_TITLES.review,
    needsAccount: true,
  },
];
