import { StackActions } from "@react-navigation/native";
import { canOfferServices } from "@tarim-agi/rules/permissions";

import { showFailure } from "#/hooks/useAction";
import { markRead, topicIdOfReply } from "#/hooks/useInbox";
import { useSession } from "#/stores/session";
import { CONTENT_KINDS } from "#/text/contentKinds";

async function screenFor({ kind, targetType, targetId, replyId }) {
  const { profile } = useSession.getState();
  const mayApplyAgain = canOfferServices(profile) && profile.verification !== "verified";
  if (kind === "verification_result" && mayApplyAgain) return ["VerificationRequest"];
  // A reply has no page of its own, and its notice does not name the topic.
  const topicId = targetType === "reply" ? await topicIdOfReply(targetId) : undefined;
  return CONTENT_KINDS[targetType].page({ id: targetId, topicId, replyId });
}

/** Marks it read and opens its target, or says that the target is gone. */
export function openNotification(navigation, notification) {
  markRead(notification);
  screenFor(notification).then((screen) => navigation.dispatch(StackActions.push(...screen)), showFailure);
}
