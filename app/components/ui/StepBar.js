import { TOUCH_TARGET } from "@tarim-agi/rules/metrics";
import { View } from "react-native";

import { themedStyles, useIsCramped } from "#/theme/ThemeProvider";

import { HStack } from "./Stacks";
import Text from "./Text";
import Touchable from "./Touchable";

export default function StepBar({ steps, current, onChange }) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  return (
    <HStack gap={6} role="tablist" style={styles.bar}>
      {steps.map((name, index) => (
        <Touchable
          key={name}
          role="tab"
          aria-label={`${index + 1}. ${name}`}
          aria-selected={index === current}
          onPress={() => onChange(index)}
          style={styles.step}
        >
          <View style={[styles.track, index <= current && styles.reached]} />
          <Text variant="caption" weight="semibold" tone={index === current ? "primary" : "muted"}>
            {isCramped ? name : `${index + 1}. ${name}`}
          </Text>
        </Touchable>
      ))}
    </HStack>
  );
}

const useStyles = themedStyles((colors, { isCramped }) => ({
  bar: { alignItems: "flex-start" },
  step: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: isCramped ? "auto" : 0,
    minHeight: TOUCH_TARGET,
    gap: 6,
    paddingTop: 6,
  },
  track: { height: 4, borderRadius: 2, backgroundColor: colors.line },
  reached: { backgroundColor: colors.primary },
}));
