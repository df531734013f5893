import { PRICE_WORDING as TEXT } from "@tarim-agi/rules/priceWording";
import { StyleSheet } from "react-native";

import GoodsPicture from "#/components/ads/GoodsPicture";
import PriceHistory from "#/components/prices/PriceHistory";
import ProvincePrices from "#/components/prices/ProvincePrices";
import Button from "#/components/ui/Button";
import IconButton from "#/components/ui/IconButton";
import Panel from "#/components/ui/Panel";
import QueryState, { dataOf } from "#/components/ui/QueryState";
import Screen, { ScrollBody } from "#/components/ui/Screen";
import { HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import TopBar from "#/components/ui/TopBar";
import { usePageTitle } from "#/hooks/useNavigationActions";
import { useProductPrice } from "#/hooks/usePrices";
import { useShare } from "#/hooks/useShare";
import { marketLink } from "#/screens/ads/marketFilters";
import { COMMON } from "#/text/common";
import { PRICES } from "#/text/prices";

function Today({ price: { productId, categoryId, perKg }, adsLink }) {
  return (
    <Panel>
      <HStack gap={12}>
        <VStack gap={0} fills>
          <Text variant="small" tone="muted">
            {TEXT.now}
          </Text>
          <Text variant={perKg ? "price" : "heading"} tone={perKg ? "primary" : "text"}>
            {perKg ? TEXT.perKg(perKg.median) : TEXT.none}
          </Text>
        </VStack>
        <GoodsPicture productId={productId} categoryId={categoryId} style={styles.picture} />
      </HStack>
      <VStack gap={2}>
        <Text>{perKg ? TEXT.spread(perKg) : TEXT.enough}</Text>
        {perKg && (
          <Text variant="small" tone="muted">
            {TEXT.source(perKg)} {TEXT.caveat}
          </Text>
        )}
      </VStack>
      <Button label={TEXT.toAds} to={adsLink} />
    </Panel>
  );
}

function ProductPrice({ price }) {
  const linkTo = (province) => marketLink({ q: price.productName, province, order: "ucuz" });
  return (
    <>
      <Today price={price} adsLink={linkTo()} />
      {price.history.length > 0 && <PriceHistory price={price} />}
      {price.perKg && <ProvincePrices prices={price.byProvince} linkTo={linkTo} />}
      <Text variant="small" tone="muted">
        {TEXT.method}
      </Text>
    </>
  );
}

export default function ProductPriceScreen({ route }) {
  const query = useProductPrice(route.params.productId);
  const price = dataOf(query);
  const title = price && TEXT.productTitle(price);
  const share = useShare();
  usePageTitle(title);

  return (
    <Screen>
      <TopBar title={title ?? PRICES.title}>
        {price && (
          <IconButton
            icon="share-social-outline"
            label={COMMON.share}
            onPress={() => share({ text: title, path: `/fiyatlar/${price.productId}` })}
          />
        )}
      </TopBar>
      <ScrollBody>{price ? <ProductPrice price={price} /> : <QueryState query={query} />}</ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { width: 64, height: 64 } });
