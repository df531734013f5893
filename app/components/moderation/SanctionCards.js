import DecisionButton from "./DecisionButton";
import ItemCopy from "./ItemCopy";
import ItemHeading from "./ItemHeading";
import Party, { HistoryButton, SuspensionButton } from "./Party";
import { longDate } from "../../text/dates";
import { REASON_FIELD } from "../../text/decisions";
import { MODERATION } from "../../text/moderation";
import Detail from "../trust/Detail";
import Card from "../ui/Card";
import { Row, Stack } from "../ui/Stack";

function Grounds({ sanction: { owner, reason, createdAt }, children }) {
  return (
    <>
      <Party party={owner} />
      <Stack gap={2}>
        <Detail label={REASON_FIELD.label} value={reason} />
        <Detail label={MODERATION.decidedOn} value={longDate(createdAt)} />
      </Stack>
      <Row wraps isSpread>
        <HistoryButton party={owner} />
        {children}
      </Row>
    </>
  );
}

export function HidingCard({ item }) {
  return (
    <Card role="article">
      <ItemHeading item={item} />
      {item.content && <ItemCopy content={item.content} />}
      <Grounds sanction={item}>
        <DecisionButton decision="undo" subject={item} />
      </Grounds>
    </Card>
  );
}

export function SuspensionCard({ item }) {
  return (
    <Card role="article">
      <Grounds sanction={item}>
        <SuspensionButton party={item.owner} />
      </Grounds>
    </Card>
  );
}
