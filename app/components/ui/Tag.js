import { RADIUS } from "@tarim-agi/rules/metrics";

import { themedStyles, useColors } from "#/theme/ThemeProvider";

import Icon from "./Icon";
import { FLEX, HStack } from "./Stacks";
import Text from "./Text";

/** The ground that goes with each colour of text. */
export const GROUNDS = {
  primary: "tint",
  warning: "warningGround",
  danger: "dangerGround",
  muted: "well",
  onScrim: "scrim",
};

/** A small label. `tone` is primary, warning, danger, muted, or onScrim for one on a photo. */
export default function Tag({ label, icon, endIcon, tone = "primary", style }) {
  const styles = useStyles();
  return (
    <HStack gap={4} style={[styles.tag, { backgroundColor: useColors()[GROUNDS[tone]] }, style]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="caption" weight="semibold" tone={tone} style={FLEX.shrink}>
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} size={13} tone={tone} />}
    </HStack>
  );
}

const useStyles = themedStyles(() => ({
  tag: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.chip,
  },
}));
