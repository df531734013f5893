import { hoursFacts } from "@tarim-agi/rules/hoursWording";

import Fact from "#/components/ui/Fact";
import Panel from "#/components/ui/Panel";
import { HStack } from "#/components/ui/Stacks";

import AvailabilityTags from "./AvailabilityTags";

/** When an expert takes calls; nothing if they have not said. */
export default function HoursPanel({ expert }) {
  if (!expert.hours && !expert.onCall) return null;
  return (
    <Panel>
      <HStack wraps gap={6}>
        <AvailabilityTags expert={expert} />
      </HStack>
      {hoursFacts(expert).map((fact) => (
        <Fact key={fact.label} {...fact} />
      ))}
    </Panel>
  );
}
