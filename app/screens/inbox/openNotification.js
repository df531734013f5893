import { StackActions } from "@react-navigation/native";
import { canOfferServices } from "@tarim-agi/rules/permissions";

import { showFailure } from "#/hooks/useAction";
import { markRead, topicIdOfReply } from "#/hooks/useInbox";
import { useSession } from "#/stores/session";

const SCREENS = { ad: "AdDetail", service: "ServiceDetail", topic: "TopicDetail", profile: "BusinessPage" };

async function screenFor({ kind, targetType, targetId, replyId }) {
  const { profile } = useSession.getState();
  const mayApplyAgain = canOfferServices(profile) && profile.verification !== "verified";
  if (kind === "verification_result" && mayApplyAgain) return ["VerificationRequest"];
  if (targetType === "reply") return [SCREENS.topic, { id: await topicIdOfReply(targetId), yanit: targetId }];
  return [SCREENS[targetType], { id: targetId, ...(replyId && { yanit: replyId }) }];
}

/** Marks it read and opens its target, or says that the target is gone. */
export function openNotification(navigation, notification) {
  markRead(notification);
  screenFor(notification).then((screen) => navigation.dispatch(StackActions.push(...screen)), showFailure);
}
