import { CONTROL_HEIGHT, RADIUS } from "@tarim-agi/rules/metrics";
import { use, useEffect, useRef } from "react";
import { View } from "react-native";

import { COMMON } from "#/text/common";
import { themedStyles } from "#/theme/ThemeProvider";

import { RevealContext } from "./Screen";
import { FLEX, HStack } from "./Stacks";
import Text from "./Text";

/** A control with its label above, and its error or hint and its counter below. */
export default function Field({ label, isOptional, hint, error, counter, pointedOut, style, children }) {
  const styles = useFieldStyles();
  const reveal = use(RevealContext);
  const view = useRef(null);

  useEffect(() => {
    if (pointedOut) reveal?.(view.current);
  }, [pointedOut, reveal]);

  return (
    <View ref={view} collapsable={false} style={[styles.field, style]}>
      {label && (
        <Text variant="small" weight="semibold">
          {label}
          {isOptional && <Text variant="small" tone="muted">{` ${COMMON.optional}`}</Text>}
        </Text>
      )}
      {children}
      {Boolean(error || hint || counter) && (
        <HStack style={styles.below}>
          <Text
            key={error}
            variant="small"
            tone={error ? "danger" : "muted"}
            role={error ? "alert" : undefined}
            style={FLEX.share}
          >
            {error ?? hint}
          </Text>
          <Text variant="caption" tone="muted" style={styles.counter}>
            {counter}
          </Text>
        </HStack>
      )}
    </View>
  );
}

/** Also the look of a field's box, for the controls that draw one. */
export const useFieldStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  below: { alignItems: "flex-start" },
  counter: { paddingTop: 2 },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger },
  disabled: { backgroundColor: colors.well },
}));
