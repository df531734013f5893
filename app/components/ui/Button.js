import { CONTROL_HEIGHT, RADIUS, TOUCH_TARGET } from "@tarim-agi/rules/metrics";
import { ActivityIndicator } from "react-native";

import { themedStyles, useColors, useIsCramped } from "#/theme/ThemeProvider";

import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const TONES = { primary: "onPrimary", soft: "primary", neutral: "text", plain: "primary", danger: "danger" };

/**
 * `kind` is primary, soft, neutral, plain or danger. Takes `onPress`, or `to` for a link.
 * With `isGreyed` it looks disabled but still takes a tap, to tell why. With `keepsIcon` the icon
 * stays on a cramped screen.
 */
export default function Button({
  label,
  icon,
  keepsIcon,
  kind = "primary",
  isSmall,
  isBusy,
  disabled,
  isGreyed = disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const tone = isGreyed ? "muted" : TONES[kind];
  const showsIcon = !useIsCramped() || keepsIcon;

  return (
    <Touchable
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isSmall && styles.small,
        styles[kind],
        isGreyed && kind !== "plain" && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && showsIcon && <Icon name={icon} tone={tone} size={isSmall ? 18 : 20} />
      )}
      <Text variant={isSmall ? "small" : "body"} weight="semibold" tone={tone} isCentred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors, { isCramped }) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: isCramped ? 8 : 16,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
  },
  small: { minHeight: TOUCH_TARGET, gap: 6, paddingHorizontal: 12, borderRadius: RADIUS.card },
  primary: { backgroundColor: colors.primary, boxShadow: colors.glow },
  soft: { backgroundColor: colors.tint },
  neutral: { backgroundColor: colors.well },
  plain: { paddingHorizontal: 4 },
  danger: { backgroundColor: colors.dangerGround },
  disabled: { backgroundColor: colors.line, boxShadow: "none" },
  label: { flexShrink: 1 },
}));
