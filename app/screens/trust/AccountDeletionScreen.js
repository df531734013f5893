import { erasureAt } from "@tarim-agi/rules/deletion";
import { GAP } from "@tarim-agi/rules/metrics";
import { useEffect, useState } from "react";

import Avatar from "#/components/people/Avatar";
import DownloadRow from "#/components/trust/DownloadRow";
import Receipt from "#/components/trust/Receipt";
import ActionRow, { RowGroup } from "#/components/ui/ActionRow";
import Button from "#/components/ui/Button";
import CheckField from "#/components/ui/CheckField";
import Notice from "#/components/ui/Notice";
import Screen, { Footer, ScrollBody } from "#/components/ui/Screen";
import { HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import TopBar from "#/components/ui/TopBar";
import { useDeletionRequest } from "#/hooks/useLeaving";
import { useOwnVerification } from "#/hooks/useVerification";
import { confirm } from "#/stores/messages";
import { useOwnProfile, useSession } from "#/stores/session";
import { COMMON } from "#/text/common";
import { DELETION } from "#/text/deletion";
import { TRUST_TITLES } from "#/text/trustTitles";

const dateIfAskedNow = () => erasureAt(Date.now());

function Steps() {
  const [date] = useState(dateIfAskedNow);
  return (
    <RowGroup>
      {DELETION.steps(date).map((step) => (
        <ActionRow key={step.icon} {...step} />
      ))}
    </RowGroup>
  );
}

function ForVisitor() {
  return (
    <>
      <ScrollBody size="form">
        <Steps />
        <Text tone="muted">{DELETION.signIn.message}</Text>
      </ScrollBody>
      <Footer>
        <Button label={DELETION.signIn.action} to={["Welcome", { neden: "silme" }]} />
      </Footer>
    </>
  );
}

function RequestForm({ profile }) {
  const [early, setEarly] = useState(false);
  const request = useDeletionRequest();
  // A verified expert may be applying for another profession.
  const latest = useOwnVerification().data?.latest;
  const isApplying = profile.verification === "pending" || latest?.status === "pending";

  async function ask() {
    const question = DELETION.question({ date: dateIfAskedNow(), early });
    if (await confirm({ ...question, isDestructive: true })) request.mutate({ early });
  }

  return (
    <>
      <ScrollBody size="form">
        {profile.displayName && (
          <HStack gap={GAP}>
            <Avatar person={profile} />
            <VStack gap={0} fills>
              <Text variant="small" tone="muted">
                {DELETION.account}
              </Text>
              <Text weight="semibold">{profile.displayName}</Text>
            </VStack>
          </HStack>
        )}
        {isApplying && <Notice tone="warning" message={DELETION.losesApplication} />}
        <Steps />
        <RowGroup>
          <DownloadRow />
        </RowGroup>
        <CheckField label={DELETION.early} value={early} onChange={setEarly} />
      </ScrollBody>
      <Footer>
        <Button kind="danger" label={DELETION.submit} isBusy={request.isPending} onPress={ask} />
      </Footer>
    </>
  );
}

export default function AccountDeletionScreen() {
  const profile = useOwnProfile();
  // It is for the screen that opens on the deletion, and not for the device's next user.
  const [notice] = useState(() => useSession.getState().deletionNotice);
  useEffect(() => void useSession.setState({ deletionNotice: null }), []);

  const signedOut = notice ? (
    <Receipt title={DELETION.receipt.title} message={notice} backLabel={COMMON.close} />
  ) : (
    <ForVisitor />
  );

  return (
    <Screen>
      <TopBar size="form" title={TRUST_TITLES.deletion} />
      {profile ? <RequestForm key={profile.id} profile={profile} /> : signedOut}
    </Screen>
  );
}
