export { default as Moderation } from "./ModerationScreen";
export { default as VerificationReview } from "./VerificationReviewScreen";
export { default as ModeratedItem } from "./ModeratedItemScreen";
