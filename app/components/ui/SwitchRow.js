import { RADIUS } from "@tarim-agi/rules/metrics";
import { View } from "react-native";

import { themedStyles } from "#/theme/ThemeProvider";

import ActionRow from "./ActionRow";

/** The whole row is the switch, so the mark at its end is only a picture of one. */
export default function SwitchRow({ isOn, ...row }) {
  const styles = useStyles();
  const mark = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
  return <ActionRow role="switch" aria-checked={isOn} end={mark} {...row} />;
}

const useStyles = themedStyles((colors) => ({
  track: { width: 46, padding: 3, borderRadius: RADIUS.round, borderWidth: 2, borderColor: colors.muted },
  trackOn: { alignItems: "flex-end", borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 18, height: 18, borderRadius: RADIUS.round, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
