import { percentChange, PRICE_WORDING } from "@tarim-agi/rules/priceWording";
import { memo } from "react";
import { StyleSheet } from "react-native";

import GoodsPicture from "#/components/ads/GoodsPicture";
import Panel from "#/components/ui/Panel";
import { HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { PRICES } from "#/text/prices";

function GoingPriceRow({ price }) {
  const { productId, categoryId, productName, median, weekAgo } = price;
  return (
    <Panel to={["ProductPrice", { productId }]}>
      <HStack gap={12}>
        <GoodsPicture productId={productId} categoryId={categoryId} style={styles.picture} />
        <VStack gap={2} fills>
          <HStack wraps isSpread style={styles.line}>
            <Text weight="semibold">{productName}</Text>
            <Text weight="bold" tone="primary">
              {PRICE_WORDING.perKg(median)}
            </Text>
          </HStack>
          <HStack wraps isSpread style={styles.line}>
            <Text variant="small" tone="muted">
              {PRICE_WORDING.sellerCount(price)}
            </Text>
            {weekAgo > 0 && (
              <Text variant="small" tone="muted">
                {PRICES.change(percentChange(weekAgo, median))}
              </Text>
            )}
          </HStack>
        </VStack>
      </HStack>
    </Panel>
  );
}

export default memo(GoingPriceRow);

const styles = StyleSheet.create({ picture: { width: 44, height: 44 }, line: { rowGap: 0 } });
