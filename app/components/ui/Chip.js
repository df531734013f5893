import { RADIUS, TOUCH_TARGET } from "@tarim-agi/rules/metrics";
import { View } from "react-native";

import { themedStyles } from "#/theme/ThemeProvider";

import Icon from "./Icon";
import { FLEX } from "./Stacks";
import Text from "./Text";
import Touchable from "./Touchable";

/** A choice or a filter. Give a choice the role "radio" or "checkbox", so that `isSelected` is announced. */
export default function Chip({ label, icon, endIcon, isSelected, isTinted, role, ...props }) {
  const styles = useStyles();
  const tone = (isSelected && "onPrimary") || (isTinted && "primary") || "text";

  return (
    <Touchable
      role={role}
      aria-checked={role ? Boolean(isSelected) : undefined}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, isTinted && styles.tinted, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="small" weight="semibold" tone={tone} style={FLEX.shrink}>
          {label}
        </Text>
        {endIcon && <Icon name={endIcon} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, maxWidth: "100%", justifyContent: "center", borderRadius: RADIUS.chip },
  chip: {
    minHeight: 38,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tinted: { backgroundColor: colors.tint, borderColor: colors.tint },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
