import { RADIUS, TOUCH_TARGET } from "@tarim-agi/rules/metrics";
import { View } from "react-native";

import { COMMON } from "#/text/common";
import { themedStyles, useFontScale, useIsCramped } from "#/theme/ThemeProvider";

import Icon from "./Icon";
import IconButton from "./IconButton";
import { FLEX, HStack } from "./Stacks";
import Text from "./Text";
import Touchable from "./Touchable";

/** One amber line above a list, or more with enlarged text. A tap on it tells more, and its cross dismisses it. */
export default function Banner({ icon, message, onPress, onDismiss, style }) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const isEnlarged = useFontScale() > 1 || isCramped;
  return (
    <HStack gap={0} style={style}>
      <View style={styles.ground} />
      <Touchable onPress={onPress} style={[FLEX.share, styles.line]}>
        <Icon name={icon} size={16} tone="warning" />
        <Text
          variant="small"
          tone="warning"
          numberOfLines={isEnlarged ? undefined : 1}
          style={styles.message}
        >
          {message}
        </Text>
      </Touchable>
      <IconButton kind="bare" tone="warning" icon="close" label={COMMON.dismiss} onPress={onDismiss} />
    </HStack>
  );
}

const useStyles = themedStyles((colors) => ({
  // Slimmer than what can be tapped, as a chip is.
  ground: {
    position: "absolute",
    insetInline: 0,
    insetBlock: 3,
    borderRadius: RADIUS.card,
    backgroundColor: colors.warningGround,
  },
  line: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: 10,
    paddingVertical: 8,
  },
  message: { flexShrink: 1, textDecorationLine: "underline" },
}));
