import { GAP, RADIUS } from "@tarim-agi/rules/metrics";
import { StyleSheet, View } from "react-native";

import { useIsCramped } from "#/theme/ThemeProvider";

import Icon from "./Icon";
import IconTile from "./IconTile";
import Panel from "./Panel";
import { VStack } from "./Stacks";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * A row of a menu or a sheet. A link, or a row that `opens` a sheet, ends in a chevron, a choice (`isSelected` true or false) in a
 * radio mark, and anything else in `end`. Without `to` or `onPress` it only shows.
 */
export default function ActionRow({
  icon,
  label,
  about,
  value,
  tone = "primary",
  isSelected,
  opens,
  end,
  ...props
}) {
  const isChoice = isSelected !== undefined;
  const isCramped = useIsCramped();
  const Surface = props.to || props.onPress ? Touchable : View;
  const shownValue = value !== undefined && (
    <Text variant="small" tone="muted">
      {value}
    </Text>
  );

  return (
    <Surface {...(isChoice && { role: "radio", "aria-checked": isSelected })} style={styles.row} {...props}>
      {icon && !isCramped && <IconTile icon={icon} tone={tone} />}
      <VStack gap={0} fills>
        <Text weight="semibold" tone={tone === "danger" ? "danger" : "text"}>
          {label}
        </Text>
        {about && (
          <Text variant="small" tone="muted">
            {about}
          </Text>
        )}
        {isCramped && shownValue}
      </VStack>
      {!isCramped && shownValue}
      {isChoice && (
        <Icon
          name={isSelected ? "checkmark-circle" : "ellipse-outline"}
          size={24}
          tone={isSelected ? "primary" : "muted"}
        />
      )}
      {end ?? ((props.to || opens) && <Icon name="chevron-forward" size={18} tone="muted" />)}
    </Surface>
  );
}

export function RowGroup({ style, ...props }) {
  return <Panel style={[styles.group, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  group: { paddingVertical: 4, gap: 0 },
});
