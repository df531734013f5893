import { TOUCH_TARGET } from "@tarim-agi/rules/metrics";

import GreenHeader from "./GreenHeader";
import LeafDisc from "./LeafDisc";
import { VStack } from "./Stacks";
import Text from "./Text";

/** A `GreenHeader` in which the app speaks for itself, under its leaf, which is level with the bar. */
export default function BrandHeader({ title, about, ...header }) {
  return (
    <GreenHeader {...header}>
      <VStack gap={6} style={{ alignItems: "center", marginTop: -20 }}>
        <LeafDisc size={TOUCH_TARGET} />
        <Text variant="title" tone="onHeader" heading={1} isCentred>
          {title}
        </Text>
        <Text tone="onHeader" isCentred>
          {about}
        </Text>
      </VStack>
    </GreenHeader>
  );
}
