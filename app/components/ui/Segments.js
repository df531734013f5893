import { RADIUS, TOUCH_TARGET } from "@tarim-agi/rules/metrics";
import { View } from "react-native";

import { themedStyles } from "#/theme/ThemeProvider";

import Text from "./Text";
import Touchable from "./Touchable";

/** Switches between views. `options` maps values to labels; `kind` is "pill" or "underlined". */
export default function Segments({ options, value, onChange, kind = "pill" }) {
  const styles = useStyles();
  const selectedTone = kind === "pill" ? "text" : "primary";

  return (
    <View role="tablist" style={styles[`${kind}Track`]}>
      {Object.entries(options).map(([option, label]) => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, styles[kind], option === value && styles[`${kind}Selected`]]}
        >
          <Text weight="semibold" tone={option === value ? selectedTone : "muted"} isCentred>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  segment: { minHeight: TOUCH_TARGET, justifyContent: "center" },
  pillTrack: { flexDirection: "row", padding: 4, borderRadius: RADIUS.field, backgroundColor: colors.well },
  pill: { flex: 1, paddingHorizontal: 4, borderRadius: 12 },
  pillSelected: { backgroundColor: colors.card, boxShadow: colors.shadow },
  underlinedTrack: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 24,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  underlined: { marginBottom: -1, borderBottomWidth: 3, borderColor: "transparent" },
  underlinedSelected: { borderColor: colors.primary },
}));
