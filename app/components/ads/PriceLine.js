import { formatLira } from "@tarim-agi/rules/money";

import { FLEX, HStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { kiloPriceOfTon, perUnit } from "#/text/ads";

export default function PriceLine({ ad, isLarge }) {
  const small = isLarge ? "body" : "caption";
  return (
    <HStack wraps style={{ alignItems: "baseline", columnGap: 4, rowGap: 0 }}>
      <Text variant={isLarge ? "price" : "heading"} tone="primary" style={FLEX.shrink}>
        {formatLira(ad.price)}
      </Text>
      <Text variant={small} tone="muted">
        {perUnit(ad.unit)}
      </Text>
      {ad.unit === "ton" && (
        <Text variant={small} tone="muted" style={FLEX.shrink}>{`(${kiloPriceOfTon(ad)})`}</Text>
      )}
    </HStack>
  );
}
