import GreenHeader from "./GreenHeader";
import LeafDisc from "./LeafDisc";
import { VStack } from "./Stacks";
import Text from "./Text";

/** A `GreenHeader` in which the app speaks for itself, under its leaf. */
export default function BrandHeader({ title, about, ...header }) {
  return (
    <GreenHeader {...header}>
      <VStack gap={8} style={{ alignItems: "center" }}>
        <LeafDisc size={72} />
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
