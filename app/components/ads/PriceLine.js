import { describePrice } from "@tarim-agi/rules/adWording";
import { StyleSheet } from "react-native";

import { FLEX, HStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";

// Not in a style sheet, where on the web the row's own gap would win.
const LINE = { alignItems: "baseline", columnGap: 4, rowGap: 0 };

/** An ad's price with what it buys: its unit or pack, what that comes to per kg or litre, and whether it is rent. */
export default function PriceLine({ ad, isLarge }) {
  const { rent, amount, per, comparable } = describePrice(ad);
  const small = { variant: isLarge ? "body" : "caption", style: FLEX.shrink };
  return (
    <HStack wraps style={LINE}>
      {rent && (
        <Text {...small} weight="semibold" style={styles.rent}>
          {rent}
        </Text>
      )}
      <Text variant={isLarge ? "price" : "heading"} tone="primary" style={FLEX.shrink}>
        {amount}
      </Text>
      {per && <Text {...small} tone="muted">{`/ ${per}`}</Text>}
      {comparable && <Text {...small} tone="muted">{`(${comparable})`}</Text>}
    </HStack>
  );
}

const styles = StyleSheet.create({
  rent: { width: "100%" },
});
