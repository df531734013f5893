import { longDate } from "@tarim-agi/rules/dates";
import { canOfferServices } from "@tarim-agi/rules/permissions";
import { useState } from "react";

import ExpertsOnly from "#/components/experts/ExpertsOnly";
import PermissionNotice from "#/components/inbox/PermissionNotice";
import BadgeButton from "#/components/people/BadgeButton";
import Button from "#/components/ui/Button";
import Fact from "#/components/ui/Fact";
import Notice from "#/components/ui/Notice";
import Panel from "#/components/ui/Panel";
import QueryState from "#/components/ui/QueryState";
import Screen, { Footer, ScrollBody } from "#/components/ui/Screen";
import StateMessage from "#/components/ui/StateMessage";
import Text from "#/components/ui/Text";
import TopBar from "#/components/ui/TopBar";
import RequestOutcome, { isRefused } from "#/components/verification/RequestOutcome";
import { useCancelRequest, useOwnVerification } from "#/hooks/useVerification";
import { useOwnProfile } from "#/stores/session";
import { ACCOUNT } from "#/text/account";
import { EXPERT_TITLES } from "#/text/expertTitles";
import { VERIFICATION as TEXT } from "#/text/verification";

import VerificationForm from "./VerificationForm";

function UnderReview({ request: { id, profession, note, createdAt } }) {
  const { cancel, isPending } = useCancelRequest(id);
  return (
    <>
      <ScrollBody size="form">
        <StateMessage icon="time-outline" tone="warning" {...TEXT.received} />
        <Panel style={{ marginTop: -24 }}>
          <Fact icon="school-outline" label={TEXT.profession} value={profession} />
          <Fact icon="calendar-outline" label={TEXT.sentOn} value={longDate(createdAt)} />
          {note && <Fact icon="document-text-outline" label={TEXT.note} value={note} />}
        </Panel>
        <PermissionNotice onlyToAsk />
        <Notice tone="muted" icon="lock-closed-outline" {...TEXT.privacy} />
        <Button kind="neutral" label={TEXT.cancel} isBusy={isPending} onPress={cancel} />
      </ScrollBody>
      <Footer>
        <Text variant="small" tone="warning" isCentred role="status">
          {TEXT.underReview}
        </Text>
        <Button label={TEXT.submit} disabled />
      </Footer>
    </>
  );
}

function Approved({ profile, onApply }) {
  return (
    <StateMessage icon="shield-checkmark" {...TEXT.approved}>
      <BadgeButton person={profile} showsProfession style={{ alignSelf: "center", marginTop: 0 }} />
      <Button
        kind="soft"
        label={ACCOUNT.publicPage}
        to={["BusinessPage", { id: profile.id }]}
        style={{ marginTop: 16 }}
      />
      {canOfferServices(profile) && (
        <Button kind="plain" label={TEXT.anotherProfession.apply} onPress={onApply} />
      )}
    </StateMessage>
  );
}

function Stage() {
  const profile = useOwnProfile();
  const query = useOwnVerification();
  const latest = query.data?.latest;
  // The request after which a verified expert chose to apply again.
  const [appliesAfter, setAppliesAfter] = useState(null);
  const isApplying = canOfferServices(profile) && latest && appliesAfter === latest.id;

  if (latest?.status === "pending") return <UnderReview request={latest} />;
  if (profile.verified && !isApplying) {
    return (
      <ScrollBody size="form">
        {isRefused(latest) && <RequestOutcome request={latest} />}
        <Approved profile={profile} onApply={() => setAppliesAfter(latest?.id)} />
      </ScrollBody>
    );
  }
  const message =
    (!canOfferServices(profile) && <ExpertsOnly />) || (!query.data && <QueryState query={query} />);
  if (message) return <ScrollBody size="form">{message}</ScrollBody>;
  return <VerificationForm earlier={latest?.status === "approved" ? undefined : latest} />;
}

export default function VerificationRequestScreen() {
  return (
    <Screen>
      <TopBar size="form" title={EXPERT_TITLES.verification} />
      <Stage />
    </Screen>
  );
}
