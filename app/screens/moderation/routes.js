import { TRUST_TITLES } from "#/text/trustTitles";

export default [
  { name: "Moderation", path: "moderasyon", title: TRUST_TITLES.moderation, needsAccount: true },
  {
    name: "VerificationReview",
    path: "moderasyon/basvuru/:id",
    title: TRUST_TITLES.review,
    needsAccount: true,
  },
];
