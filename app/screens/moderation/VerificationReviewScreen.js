import { longDate } from "@tarim-agi/rules/dates";
import { GUTTER } from "@tarim-agi/rules/metrics";
import { StyleSheet, useWindowDimensions } from "react-native";

import Party from "#/components/moderation/Party";
import PlaceLine from "#/components/places/PlaceLine";
import Detail from "#/components/trust/Detail";
import Notice from "#/components/ui/Notice";
import Panel from "#/components/ui/Panel";
import QueryState, { dataOf } from "#/components/ui/QueryState";
import { Footer, ScrollBody } from "#/components/ui/Screen";
import { HStack, VStack } from "#/components/ui/Stacks";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";
import DocumentView from "#/components/verification/DocumentView";
import { useLayout } from "#/hooks/useLayout";
import { useQueueSizes, useVerificationCase } from "#/hooks/useModeration";
import { REASON_FIELD } from "#/text/decisions";
import { MODERATION } from "#/text/moderation";

import ModeratorsOnly from "./ModeratorsOnly";
import Verdict from "./Verdict";

const WORDS = MODERATION.verification;

/** What the badge would vouch for. */
function Claims({ request: { profile, displayName, profession, registryNumber } }) {
  const claims = {
    [WORDS.name]: profile.displayName,
    [WORDS.profession]: profession,
    [WORDS.number]: registryNumber,
  };
  return (
    <Panel>
      <Text weight="bold" heading={2}>
        {WORDS.check}
      </Text>
      {Object.entries(claims).map(([label, value]) => (
        <HStack key={label} wraps isSpread style={styles.claim}>
          <Text variant="small" tone="muted">
            {label}
          </Text>
          <Text selectable style={styles.claimed} {...(value ? { weight: "bold" } : { tone: "muted" })}>
            {value ?? WORDS.noNumber}
          </Text>
        </HStack>
      ))}
      {displayName && displayName !== profile.displayName && (
        <Notice tone="warning" message={WORDS.renamed(displayName)} />
      )}
      {profile.badge && <Notice tone="muted" message={WORDS.replaces(profile.badge.profession)} />}
    </Panel>
  );
}

function Applicant({ request: { profile, note } }) {
  return (
    <Panel>
      <Party party={profile}>
        <PlaceLine place={profile} />
      </Party>
      <Detail label={WORDS.note} value={note} />
      <Detail label={WORDS.description} value={profile.description} />
      <Detail label={MODERATION.item.facts.website} value={profile.website} />
    </Panel>
  );
}

function EarlierRequests({ requests }) {
  if (requests.length === 0) return null;
  return (
    <Panel>
      <Text weight="bold" heading={2}>
        {WORDS.earlier}
      </Text>
      {requests.map(({ id, status, profession, reason, createdAt }) => (
        <VStack key={id} gap={2}>
          <Detail label={WORDS.statuses[status]} value={`${profession} · ${longDate(createdAt)}`} />
          <Detail label={REASON_FIELD.label} value={reason} />
        </VStack>
      ))}
    </Panel>
  );
}

function Review({ id }) {
  const { isWide } = useLayout();
  const { height } = useWindowDimensions();
  const query = useVerificationCase(id);
  const request = dataOf(query);

  if (!request) {
    return (
      <ScrollBody size="wide">
        <QueryState query={query} />
      </ScrollBody>
    );
  }

  const isPending = request.status === "pending";
  const evidence = isPending ? (
    <DocumentView pageUrls={request.pageUrls} height={Math.max(240, height * (isWide ? 0.75 : 0.42))} />
  ) : (
    <Notice tone="muted" title={`${WORDS.statuses[request.status]}.`} message={WORDS.decided} />
  );
  const about = (
    <>
      {isPending && <Claims request={request} />}
      <Applicant request={request} />
      <EarlierRequests requests={request.earlierRequests} />
    </>
  );
  const verdict = <Verdict request={request} />;

  if (isWide) {
    return (
      <ScrollBody size="wide">
        <HStack gap={32} style={styles.columns}>
          <VStack style={styles.evidence}>{evidence}</VStack>
          <VStack gap={GUTTER} fills>
            {about}
            {verdict}
          </VStack>
        </HStack>
      </ScrollBody>
    );
  }
  return (
    <>
      <ScrollBody>
        {evidence}
        {about}
      </ScrollBody>
      <Footer>{verdict}</Footer>
    </>
  );
}

function QueueSize() {
  const size = useQueueSizes().data?.verificationRequests;
  return size > 0 && <Tag tone="warning" label={MODERATION.waiting(size)} style={styles.size} />;
}

export default function VerificationReviewScreen({ route }) {
  return (
    <ModeratorsOnly size="wide" title={WORDS.title} end={<QueueSize />}>
      <Review id={route.params.id} />
    </ModeratorsOnly>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: "flex-start" },
  claim: { alignItems: "baseline", rowGap: 0 },
  claimed: { maxWidth: "100%" },
  evidence: { flex: 1.6 },
  size: { alignSelf: "center" },
});
