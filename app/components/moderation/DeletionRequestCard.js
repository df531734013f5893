import { longDate } from "@tarim-agi/rules/dates";

import Detail from "#/components/trust/Detail";
import Notice from "#/components/ui/Notice";
import Panel from "#/components/ui/Panel";
import { HStack, VStack } from "#/components/ui/Stacks";
import Tag from "#/components/ui/Tag";
import { MODERATION } from "#/text/moderation";

import DecisionButton from "./DecisionButton";
import Party from "./Party";

const WORDS = MODERATION.deletion;

export default function DeletionRequestCard({ item }) {
  const { profile, deletionRequestedAt, erasureAt, early, openReportCount } = item;
  return (
    <Panel role="article">
      <Party party={profile} />
      <VStack gap={2}>
        <Detail label={WORDS.requested} value={longDate(deletionRequestedAt)} />
        <Detail label={WORDS.due} value={longDate(erasureAt)} />
      </VStack>
      {openReportCount > 0 && <Notice tone="warning" message={WORDS.openReports(openReportCount)} />}
      <HStack wraps isSpread>
        <Tag
          tone={early ? "warning" : "muted"}
          icon="time-outline"
          label={early ? WORDS.early : WORDS.waits}
          style={{ alignSelf: "center" }}
        />
        {early && <DecisionButton decision="erase" subject={item} />}
      </HStack>
    </Panel>
  );
}
