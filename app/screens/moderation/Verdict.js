import { useNavigation } from "@react-navigation/native";

import DecisionButton from "#/components/moderation/DecisionButton";
import Button from "#/components/ui/Button";
import Notice from "#/components/ui/Notice";
import { FLEX, HStack } from "#/components/ui/Stacks";
import { useNextApplication } from "#/hooks/useModeration";
import { useOwnProfile } from "#/stores/session";
import { MODERATION } from "#/text/moderation";

const WORDS = MODERATION.verification;

/** A decision leads on to the next application, and the last one back to the queue. */
export default function Verdict({ request }) {
  const navigation = useNavigation();
  const isOwn = useOwnProfile().id === request.profileId;
  const next = useNextApplication(request);
  const moveOn = () =>
    next ? navigation.replace("VerificationReview", { id: next.id }) : navigation.popTo("Moderation");
  const decision = { subject: request, onDecided: moveOn, isSmall: false, style: FLEX.share };

  if (request.status !== "pending")
    return <Button kind="soft" label={next ? WORDS.next : WORDS.toQueue} onPress={moveOn} />;
  if (isOwn) return <Notice tone="muted" message={WORDS.own} />;
  return (
    <HStack>
      <DecisionButton decision="reject" {...decision} />
      <DecisionButton decision="approve" kind="primary" icon="shield-checkmark" {...decision} />
    </HStack>
  );
}
