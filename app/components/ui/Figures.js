import { RADIUS } from "@tarim-agi/rules/metrics";
import { formatCount } from "@tarim-agi/rules/numbers";
import { View } from "react-native";

import { themedStyles } from "#/theme/ThemeProvider";

import Panel from "./Panel";
import Text from "./Text";
import Touchable from "./Touchable";

/** A card of counts side by side. Each is `{ label, value, to | onPress }`; an unknown value is a dash. */
export default function Figures({ figures }) {
  const styles = useStyles();
  return (
    <Panel style={styles.card}>
      {figures.map(({ label, value, ...action }, index) => {
        const Surface = action.to || action.onPress ? Touchable : View;
        return (
          <Surface key={label} style={[styles.figure, index > 0 && styles.divided]} {...action}>
            <Text variant="heading">{value === undefined ? "–" : formatCount(value)}</Text>
            <Text variant="caption" tone="muted" isCentred>
              {label}
            </Text>
          </Surface>
        );
      })}
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: "row",
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: 12,
    borderRadius: RADIUS.chip,
  },
  figure: { flex: 1, minHeight: 44, alignItems: "center", justifyContent: "center", paddingHorizontal: 4 },
  divided: { borderLeftWidth: 1, borderColor: colors.line },
}));
