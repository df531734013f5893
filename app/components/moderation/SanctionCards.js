import { longDate } from "@tarim-agi/rules/dates";

import Detail from "#/components/trust/Detail";
import Panel from "#/components/ui/Panel";
import { VStack } from "#/components/ui/Stacks";
import { REASON_FIELD } from "#/text/decisions";
import { MODERATION } from "#/text/moderation";

import DecisionButton from "./DecisionButton";
import ItemCopy from "./ItemCopy";
import ItemHeading from "./ItemHeading";
import Party from "./Party";
import PartyButtons from "./PartyButtons";

function Grounds({ sanction: { owner, reason, createdAt }, children }) {
  return (
    <>
      <Party party={owner} />
      <VStack gap={2}>
        <Detail label={REASON_FIELD.label} value={reason} />
        <Detail label={MODERATION.decidedOn} value={longDate(createdAt)} />
      </VStack>
      {children}
      <PartyButtons party={owner} />
    </>
  );
}

export function HidingCard({ item }) {
  return (
    <Panel role="article">
      <ItemHeading item={item} />
      {item.content && <ItemCopy content={item.content} />}
      <Grounds sanction={item}>
        <DecisionButton decision="undo" subject={item} />
      </Grounds>
    </Panel>
  );
}

export function SuspensionCard({ item }) {
  return (
    <Panel role="article">
      <Grounds sanction={item} />
    </Panel>
  );
}
