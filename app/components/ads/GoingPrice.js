import Icon from "#/components/ui/Icon";
import { HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { MARKET } from "#/text/market";
import { RADIUS, TOUCH_TARGET } from "#/theme/metrics";
import { themedStyles } from "#/theme/ThemeProvider";

const TEXT = MARKET.goingPrice;

/** What sellers ask for a kilogram of the product that was searched for. */
export default function GoingPrice({ perKg }) {
  const styles = useStyles();
  return (
    <HStack style={styles.strip}>
      <Icon name="scale-outline" size={20} tone="primary" />
      <VStack gap={0} fills>
        <Text variant="caption" tone="muted">
          {TEXT.source(perKg)}
        </Text>
        <Text variant="small" weight="semibold">
          {TEXT.range(perKg)}
        </Text>
      </VStack>
    </HStack>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    minHeight: TOUCH_TARGET,
    maxWidth: 420,
    paddingHorizontal: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
