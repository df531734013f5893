import { StyleSheet } from "react-native";

import IconTile from "./IconTile";
import { HStack, VStack } from "./Stacks";
import Text from "./Text";

/** A value under its label, beside an icon. */
export default function Fact({ icon, tone, label, value, style }) {
  return (
    <HStack style={[styles.fact, style]}>
      <IconTile icon={icon} tone={tone} size={34} />
      <VStack gap={0} fills>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant="small" weight="semibold">
          {value}
        </Text>
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({ fact: { alignItems: "flex-start" } });
