import { RADIUS, TOUCH_TARGET } from "@tarim-agi/rules/metrics";
import { TYPE_NAMES } from "@tarim-agi/rules/wording";
import { View } from "react-native";

import Icon from "#/components/ui/Icon";
import Text from "#/components/ui/Text";
import Touchable from "#/components/ui/Touchable";
import { MAP } from "#/text/explore";
import { themedStyles } from "#/theme/ThemeProvider";

export const TYPE_ICONS = { farmer: "leaf", expert: "school" };

/** One person by the icon of their type, or several by their number. Experts alone are drawn in ink. */
export default function Pin({ cluster: { person, name, count, expertCount }, onPress }) {
  const styles = useStyles();
  const label = person ? MAP.person(person.displayName, TYPE_NAMES[person.type]) : MAP.group(name, count);

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.disc, expertCount === count && styles.experts]}>
        {person ? (
          <Icon name={TYPE_ICONS[person.type]} size={17} tone="page" />
        ) : (
          <Text
            weight="bold"
            tone="page"
            allowFontScaling={false}
            style={{ fontSize: count < 100 ? 14 : 12, lineHeight: 18 }}
          >
            {MAP.count(count)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** The point that "near me" measures from. */
export function ViewerDot() {
  return <View role="img" aria-label={MAP.you} style={useStyles().dot} />;
}

const useStyles = themedStyles((colors) => ({
  target: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
  disc: {
    minWidth: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 4,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
    boxShadow: colors.shadow,
  },
  experts: { backgroundColor: colors.text },
  dot: {
    width: 18,
    height: 18,
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.warning,
    pointerEvents: "none",
  },
}));
