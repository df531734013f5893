import { RADIUS, TOUCH_TARGET } from "@tarim-agi/rules/metrics";

import Icon from "#/components/ui/Icon";
import { VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import Touchable from "#/components/ui/Touchable";
import { MARKET } from "#/text/market";
import { themedStyles } from "#/theme/ThemeProvider";

const TEXT = MARKET.goingPrice;

/** What sellers ask for a kilogram of the product that was searched for. It leads to that product's prices. */
export default function GoingPrice({ perKg }) {
  const styles = useStyles();
  return (
    <Touchable to={["ProductPrice", { productId: perKg.productId }]} style={styles.strip}>
      <Icon name="scale-outline" size={20} tone="primary" />
      <VStack gap={0} fills>
        <Text variant="caption" tone="muted">
          {TEXT.source(perKg)}
        </Text>
        <Text variant="small" weight="semibold">
          {TEXT.range(perKg)}
        </Text>
      </VStack>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: TOUCH_TARGET,
    maxWidth: 420,
    paddingHorizontal: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
