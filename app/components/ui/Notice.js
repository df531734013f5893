import { StyleSheet } from "react-native";

import Icon from "./Icon";
import { HStack, VStack } from "./Stacks";
import { GROUNDS } from "./Tag";
import Text from "./Text";
import Touchable from "./Touchable";
import { RADIUS } from "../../theme/metrics";
import { useColors } from "../../theme/ThemeProvider";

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
  return (
    <HStack
      gap={10}
      role={tone === "danger" ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: useColors()[GROUNDS[tone]] }, style]}
    >
      <Icon name={icon} tone={tone} style={styles.icon} />
      <VStack gap={0} fills>
        <Text variant="small" tone={tone}>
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
                <Text variant="small" weight="semibold" tone={tone} style={styles.actionLabel}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </HStack>
        )}
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: "flex-start", padding: 12, borderRadius: RADIUS.card },
  icon: { marginTop: -1 },
  actions: { columnGap: 20, rowGap: 0, marginTop: -6, marginBottom: -12 },
  action: { minHeight: 44, justifyContent: "center" },
  actionLabel: { textDecorationLine: "underline" },
});
