import { StyleSheet } from "react-native";

import IconTile from "./IconTile";
import { Row, Stack } from "./Stack";
import Text from "./Text";

/** A value under its label, beside an icon. */
export default function Fact({ icon, tone, label, value, style }) {
  return (
    <Row style={[styles.fact, style]}>
      <IconTile icon={icon} tone={tone} size={34} />
      <Stack gap={0} fills>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
        <Text variant="small" weight="semibold">
          {value}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ fact: { alignItems: "flex-start" } });
