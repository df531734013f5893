import Panel from "#/components/ui/Panel";
import { HStack } from "#/components/ui/Stacks";

import DecisionButton from "./DecisionButton";
import Party from "./Party";
import { HistoryButton } from "./PartyButtons";

export default function BadgeHolderCard({ item }) {
  return (
    <Panel role="article">
      <Party party={item} />
      <HStack wraps isSpread>
        <HistoryButton party={item} />
        <DecisionButton decision="revoke" subject={item} />
      </HStack>
    </Panel>
  );
}
