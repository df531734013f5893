import { priceField, readAdPrice } from "@tarim-agi/rules/adFields";
import { formatLiraAmount } from "@tarim-agi/rules/money";
import { object } from "@tarim-agi/rules/schemas/yup";
import { useRef, useState } from "react";
import { StyleSheet } from "react-native";

import PriceField from "#/components/ads/PriceField";
import Photo from "#/components/photos/Photo";
import Panel from "#/components/ui/Panel";
import QueryState from "#/components/ui/QueryState";
import Screen, { Footer, ScrollBody } from "#/components/ui/Screen";
import { FLEX } from "#/components/ui/Stacks";
import StateMessage from "#/components/ui/StateMessage";
import SubmitButton from "#/components/ui/SubmitButton";
import TopBar from "#/components/ui/TopBar";
import { useForm } from "#/hooks/useForm";
import { useLeaveGuard } from "#/hooks/useLeaveGuard";
import { changePrices, useAdsOnSale } from "#/hooks/useOwnAds";
import { toast } from "#/stores/messages";
import { ADS } from "#/text/ads";
import { OWN_ADS } from "#/text/ownAds";
import { GAP } from "#/theme/metrics";

const TEXT = OWN_ADS.priceList;

function PriceListForm({ onSale }) {
  // Prices that arrive later must not count as the seller's changes.
  const [seen] = useState(onSale);
  const ads = seen.filter(({ id }) => onSale.some((ad) => ad.id === id));
  const inputs = useRef([]);
  const byAd = (valueOf) => Object.fromEntries(ads.map((ad) => [ad.id, valueOf(ad)]));

  const form = useForm({
    schema: object(byAd(({ unit }) => priceField(() => unit))),
    initialValues: byAd(({ price }) => formatLiraAmount(price)),
    async save(prices) {
      const saved = await changePrices(ads, prices);
      if (saved.length > 0) toast(TEXT.saved(saved.length));
      leave();
    },
  });
  const changed = ads.filter(({ id, price }) => readAdPrice(form.values[id]).value !== price);
  const leave = useLeaveGuard(changed.length > 0);

  return (
    <>
      <ScrollBody size="form" style={{ gap: GAP }}>
        {ads.map((ad, index) => (
          <Panel key={ad.id} style={styles.line}>
            <Photo url={ad.photos[0]} style={styles.photo} />
            <PriceField
              ref={(input) => void (inputs.current[index] = input)}
              label={ad.title}
              unit={ad.unit}
              {...(!changed.includes(ad) && { hint: undefined })}
              selectTextOnFocus
              enterKeyHint="next"
              onSubmitEditing={() => inputs.current[index + 1]?.focus()}
              style={FLEX.share}
              {...form.field(ad.id)}
            />
          </Panel>
        ))}
      </ScrollBody>
      <Footer>
        <SubmitButton form={form} label={TEXT.save(changed.length)} />
      </Footer>
    </>
  );
}

/** Every price that is on sale in one form, for the day when they all change. */
export default function PriceListScreen() {
  const ads = useAdsOnSale();
  const publish = { label: ADS.publish, icon: "add", to: ["AdEditor"] };
  return (
    <Screen>
      <TopBar size="form" title={TEXT.title} />
      {ads.data?.length > 0 ? (
        <PriceListForm onSale={ads.data} />
      ) : (
        <ScrollBody size="form">
          {ads.data ? (
            <StateMessage icon="pricetags-outline" {...OWN_ADS.empty.active} action={publish} />
          ) : (
            <QueryState query={ads} />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "flex-start", padding: GAP },
  photo: { width: 78, height: 78, borderRadius: 10 },
});
