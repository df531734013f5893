import { daysUntil } from "@tarim-agi/rules/dates";
import { AD_LIMITS } from "@tarim-agi/rules/limits";
import { GAP } from "@tarim-agi/rules/metrics";
import { useState } from "react";
import { StyleSheet } from "react-native";

import HiddenCauses from "#/components/trust/HiddenCauses";
import Button from "#/components/ui/Button";
import Decoration from "#/components/ui/Decoration";
import IconButton from "#/components/ui/IconButton";
import Panel from "#/components/ui/Panel";
import { FLEX, HStack, VStack } from "#/components/ui/Stacks";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";
import Touchable from "#/components/ui/Touchable";
import VisitStats from "#/components/ui/VisitStats";
import { ADS } from "#/text/ads";
import { OWN_ADS } from "#/text/ownAds";

import AdCover from "./AdCover";
import { nextStepFor } from "./nextStepFor";
import OwnAdMenu from "./OwnAdMenu";
import PriceLine from "./PriceLine";
import PriceSheet from "./PriceSheet";

export default function OwnAdCard({ ad, actions }) {
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const nextStep = nextStepFor(ad, actions);
  const daysLeft = daysUntil(ad.expiresAt);

  return (
    <Panel style={styles.card}>
      <Touchable to={["AdDetail", { id: ad.id }]} style={styles.summary}>
        <Decoration>
          <AdCover ad={ad} style={styles.photo} />
        </Decoration>
        <VStack gap={3} fills>
          <Text weight="semibold" numberOfLines={2}>
            {ad.title}
          </Text>
          <PriceLine ad={ad} />
          {ad.status === "active" && (
            <Tag
              icon="time-outline"
              tone={daysLeft <= AD_LIMITS.warningDays ? "warning" : "muted"}
              label={OWN_ADS.daysLeft(daysLeft)}
            />
          )}
          {ad.status === "sold" && <Tag icon="checkmark-done" label={ADS.sold} />}
        </VStack>
      </Touchable>
      {ad.stats && <VisitStats stats={ad.stats} />}
      <HiddenCauses item={ad} wording={OWN_ADS.causes} />
      <HStack>
        <HStack wraps style={FLEX.share}>
          {ad.status === "active" && (
            <Button
              isSmall
              kind="neutral"
              label={OWN_ADS.changePrice}
              onPress={() => setSheet("price")}
              style={styles.button}
            />
          )}
          {nextStep && <Button isSmall kind="soft" {...nextStep} style={styles.button} />}
        </HStack>
        <IconButton
          kind="bare"
          icon="ellipsis-horizontal"
          label={OWN_ADS.moreFor(ad.title)}
          onPress={() => setSheet("menu")}
        />
      </HStack>
      {sheet === "price" && <PriceSheet ad={ad} onClose={close} />}
      {sheet === "menu" && <OwnAdMenu ad={ad} actions={actions} onClose={close} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "space-between", padding: GAP },
  summary: { flexDirection: "row", gap: GAP },
  photo: { width: 76, height: 76, borderRadius: 10 },
  button: { flexGrow: 1 },
});
