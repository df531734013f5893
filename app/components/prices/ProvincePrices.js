import { GAP, RADIUS } from "@tarim-agi/rules/metrics";
import { provinceOf } from "@tarim-agi/rules/places";
import { PRICE_WORDING } from "@tarim-agi/rules/priceWording";
import { View } from "react-native";

import { RowGroup } from "#/components/ui/ActionRow";
import Chapter from "#/components/ui/Chapter";
import Icon from "#/components/ui/Icon";
import { HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import Touchable from "#/components/ui/Touchable";
import { themedStyles } from "#/theme/ThemeProvider";

const TEXT = PRICE_WORDING.provinces;

/** The provinces' medians as bars on one scale. `linkTo(provinceId)` gives each its link. */
export default function ProvincePrices({ prices, linkTo }) {
  const styles = useStyles();
  if (prices.length === 0) return <Chapter title={TEXT.title} about={TEXT.none} />;
  const dearest = Math.max(...prices.map(({ median }) => median));

  return (
    <Chapter title={TEXT.title} about={TEXT.about}>
      <RowGroup>
        {prices.map((price) => (
          <Touchable key={price.provinceId} to={linkTo(price.provinceId)} style={styles.row}>
            <VStack gap={4} fills>
              <HStack wraps isSpread>
                <Text weight="semibold">{provinceOf(price.provinceId).name}</Text>
                <Text weight="semibold">{PRICE_WORDING.perKg(price.median)}</Text>
              </HStack>
              <View style={[styles.bar, { width: `${(100 * price.median) / dearest}%` }]} />
              <Text variant="small" tone="muted">
                {TEXT.detail(price)}
              </Text>
            </VStack>
            <Icon name="chevron-forward" size={18} tone="muted" />
          </Touchable>
        ))}
      </RowGroup>
    </Chapter>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  bar: { height: 6, borderRadius: 3, backgroundColor: colors.primary },
}));
