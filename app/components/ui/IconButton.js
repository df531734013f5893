import { CONTROL_HEIGHT, RADIUS, TOUCH_TARGET } from "@tarim-agi/rules/metrics";

import { themedStyles } from "#/theme/ThemeProvider";

import Icon from "./Icon";
import Touchable from "./Touchable";

/** A button that shows only an icon: a raised disc, or by `kind` a bare one or a filled square. */
export default function IconButton({
  icon,
  label,
  kind = "disc",
  tone = kind === "filled" ? "onPrimary" : "text",
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[kind], style]} {...props}>
      <Icon name={icon} tone={tone} />
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
  disc: { backgroundColor: colors.card, boxShadow: colors.shadow },
  filled: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: RADIUS.field,
    backgroundColor: colors.primary,
  },
}));
