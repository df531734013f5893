import { RADIUS } from "@tarim-agi/rules/metrics";
import { useRef, useState } from "react";
import { ActivityIndicator, View } from "react-native";

import { COMMON } from "#/text/common";
import { themedStyles, useColors } from "#/theme/ThemeProvider";

const FULL_PULL = 90;

/** React Native for Web's own control does nothing. A scroll view renders itself as the child of this. */
export default function PullToRefresh({ refreshing, onRefresh, children }) {
  const styles = useStyles();
  const { primary } = useColors();
  const [pull, setPull] = useState(0);
  const start = useRef(null);

  function onTouchStart({ currentTarget, target, nativeEvent: { touches } }) {
    // A touch in a sheet reaches this through React's portal, but is none of the list's.
    const isAtTop = currentTarget.contains(target) && currentTarget.firstChild.scrollTop <= 0;
    start.current = isAtTop ? touches[0].pageY : null;
  }

  function onTouchMove({ nativeEvent: { touches } }) {
    if (start.current !== null)
      setPull(Math.max(0, Math.min(1, (touches[0].pageY - start.current) / FULL_PULL)));
  }

  function onTouchEnd() {
    if (pull === 1) onRefresh();
    setPull(0);
  }

  const shown = refreshing ? 1 : pull;
  return (
    <View style={styles.area} {...{ onTouchStart, onTouchMove, onTouchEnd }} onTouchCancel={() => setPull(0)}>
      {children}
      {shown > 0 && (
        <View style={[styles.disc, { opacity: shown, top: shown * 24 }]}>
          <ActivityIndicator color={primary} aria-label={COMMON.loading} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  area: { flex: 1 },
  disc: {
    position: "absolute",
    alignSelf: "center",
    padding: 10,
    borderRadius: RADIUS.round,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
}));
