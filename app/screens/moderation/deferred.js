export { default as Moderation } from "./ModerationScreen";
export { default as VerificationReview } from "./VerificationReviewScreen";
