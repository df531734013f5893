import { RADIUS, TOUCH_TARGET } from "@tarim-agi/rules/metrics";
import { StyleSheet, View } from "react-native";

import { useLayout } from "#/hooks/useLayout";
import { useColors } from "#/theme/ThemeProvider";

import Icon from "./Icon";
import { FLEX, HStack } from "./Stacks";
import { GROUNDS } from "./Tag";
import Text from "./Text";
import Touchable from "./Touchable";

const ICONS = {
  primary: "leaf",
  warning: "alert-circle-outline",
  danger: "alert-circle-outline",
  muted: "information-circle-outline",
};

/** A tinted strip. `tone` is primary, warning, danger or muted; each action is `{ label, onPress | to }`. */
export default function Notice({
  tone = "primary",
  icon = ICONS[tone],
  title,
  message,
  actions = [],
  style,
}) {
  const colors = useColors();
  const { isWide } = useLayout();
  return (
    <HStack
      gap={10}
      role={tone === "danger" ? "alert" : undefined}
      style={[styles.notice, isWide && styles.wide, { backgroundColor: colors[GROUNDS[tone]] }, style]}
    >
      <Icon name={icon} tone={tone} style={styles.icon} />
      <HStack wraps isSpread fills>
        <Text variant="small" tone={tone} style={FLEX.shrink}>
          {title && (
            <Text variant="small" weight="semibold" tone={tone}>
              {title}{" "}
            </Text>
          )}
          {message}
        </Text>
        {actions.length > 0 && (
          <HStack wraps style={styles.actions}>
            {actions.map(({ label, ...action }) => (
              <Touchable key={label} style={styles.action} {...action}>
                <View style={[styles.pill, { borderColor: colors[tone] }]}>
                  <Text variant="small" weight="semibold" tone={tone}>
                    {label}
                  </Text>
                </View>
              </Touchable>
            ))}
          </HStack>
        )}
      </HStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: "flex-start", padding: 12, borderRadius: RADIUS.card },
  wide: { alignItems: "center" },
  icon: { marginTop: -1 },
  actions: { flexShrink: 1, rowGap: 0, marginVertical: -6 },
  action: { minHeight: TOUCH_TARGET, maxWidth: "100%", justifyContent: "center", borderRadius: RADIUS.chip },
  pill: { paddingHorizontal: 12, paddingVertical: 5, borderRadius: RADIUS.chip, borderWidth: 1 },
});
