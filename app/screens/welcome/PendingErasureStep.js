import { erasureAt } from "@tarim-agi/rules/deletion";

import DownloadRow from "#/components/trust/DownloadRow";
import ActionRow from "#/components/ui/ActionRow";
import Button from "#/components/ui/Button";
import { VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { useDeletionCancelling } from "#/hooks/useLeaving";
import { useSignOut } from "#/hooks/useSignOut";
import { useOwnProfile } from "#/stores/session";
import { ACCOUNT } from "#/text/account";
import { DELETION } from "#/text/deletion";

import WelcomeFrame from "./WelcomeFrame";

export default function PendingErasureStep() {
  const { deletionRequestedAt } = useOwnProfile();
  const cancelling = useDeletionCancelling();
  const signOut = useSignOut();
  const { title, about, message, cancel } = DELETION.pending;

  return (
    <WelcomeFrame title={title} about={about(erasureAt(deletionRequestedAt))}>
      <Text tone="muted">{message}</Text>
      <Button label={cancel} isBusy={cancelling.isPending} onPress={() => cancelling.mutate()} />
      <VStack gap={0}>
        <DownloadRow />
        <ActionRow icon="log-out-outline" label={ACCOUNT.signOut.label} onPress={signOut} />
      </VStack>
    </WelcomeFrame>
  );
}
