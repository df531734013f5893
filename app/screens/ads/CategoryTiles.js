import { categoriesOfKind } from "@tarim-agi/rules/categories";
import { RADIUS } from "@tarim-agi/rules/metrics";
import { View } from "react-native";

import GoodsPicture from "#/components/ads/GoodsPicture";
import Icon from "#/components/ui/Icon";
import { HStack } from "#/components/ui/Stacks";
import Strip from "#/components/ui/Strip";
import Text from "#/components/ui/Text";
import Touchable from "#/components/ui/Touchable";
import { MARKET } from "#/text/market";
import { themedStyles, useFontScale } from "#/theme/ThemeProvider";

const CATEGORIES = [{ name: MARKET.filters.all }, ...categoriesOfKind("product")];

/** The categories with their pictures, in a row. The first tile stands for all of them. */
export default function CategoryTiles({ value, onChange }) {
  const styles = useStyles();
  // Enlarged names outgrow their tiles, and need a space between them.
  const gap = Math.max(2, 16 * useFontScale() - 14);
  return (
    <Strip>
      <HStack gap={gap} role="radiogroup" aria-label={MARKET.filters.category} style={styles.row}>
        {CATEGORIES.map(({ id, name }) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={id === value}
            onPress={() => onChange(id)}
            style={styles.tile}
          >
            <View style={[styles.ring, id === value && styles.chosen]}>
              <View style={styles.ground}>
                {id ? (
                  <GoodsPicture categoryId={id} style={styles.picture} />
                ) : (
                  <Icon name="apps" tone="primary" />
                )}
              </View>
            </View>
            <Text variant="caption" weight="semibold" tone={id === value ? "primary" : "text"}>
              {MARKET.shortCategories[id] ?? name}
            </Text>
          </Touchable>
        ))}
      </HStack>
    </Strip>
  );
}

const useStyles = themedStyles((colors) => ({
  // The first picture, not its ring, lines up with the cards.
  row: { marginHorizontal: -4, paddingVertical: 2 },
  tile: { alignItems: "center", borderRadius: RADIUS.card },
  ring: { padding: 2, borderRadius: RADIUS.field + 2, borderWidth: 2, borderColor: "transparent" },
  chosen: { borderColor: colors.primary },
  ground: {
    width: 56,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
  picture: { width: 36, height: 36 },
}));
