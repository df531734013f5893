import { hoursFacts } from "@tarim-agi/rules/hoursWording";

import Fact from "#/components/ui/Fact";
import Panel from "#/components/ui/Panel";
import { HStack } from "#/components/ui/Stacks";

import AvailabilityTags from "./AvailabilityTags";

/** When an expert takes calls; nothing if they have not said. */
export default function HoursPanel({ expert }) {
  const { hours, onCall, hasPhone } = expert;
  if (!hours && !(onCall && hasPhone)) return null;
  return (
    <Panel>
      {hasPhone && (
        <HStack wraps gap={6}>
          <AvailabilityTags expert={expert} />
        </HStack>
      )}
      {hoursFacts(expert).map((fact) => (
        <Fact key={fact.label} {...fact} />
      ))}
    </Panel>
  );
}
