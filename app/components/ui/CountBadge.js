import { RADIUS } from "@tarim-agi/rules/metrics";

import { themedStyles } from "#/theme/ThemeProvider";

import Text from "./Text";

/** A red count on the corner of an icon, unless it is zero. */
export default function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <Text
      variant="caption"
      weight="bold"
      tone="page"
      isCentred
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.count, style]}
    >
      {count > 9 ? "9+" : count}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  // It keeps its size, since larger it would hide its icon.
  count: {
    fontSize: 13,
    lineHeight: 16,
    position: "absolute",
    top: -2,
    right: -2,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    overflow: "hidden",
    backgroundColor: colors.danger,
  },
}));
