import { factsOf, priceChangeNote, termLabels } from "@tarim-agi/rules/adWording";
import { categoryOf } from "@tarim-agi/rules/categories";
import { timeAgo } from "@tarim-agi/rules/dates";
import { factWidth } from "@tarim-agi/rules/metrics";
import { StyleSheet } from "react-native";

import Fact from "#/components/ui/Fact";
import Panel from "#/components/ui/Panel";
import { Passage } from "#/components/ui/Passages";
import { HStack, VStack } from "#/components/ui/Stacks";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";
import { ADS, distanceToAd } from "#/text/ads";
import { useFontScale } from "#/theme/ThemeProvider";

import PriceLine from "./PriceLine";

const TEXT = ADS.detail;

// Not in the style sheet: on the web, it or the panel's `gap` would win by which was loaded last.
const BETWEEN_FACTS = { columnGap: 8 };

const AdFact = (fact) => (
  <Fact
    style={[styles.fact, { minWidth: factWidth(fact.value) * Math.min(useFontScale(), 1.5) }]}
    {...fact}
  />
);

/** An ad's title, price and facts, as its page and the editor's preview show them. */
export function AdOverview({ ad, from, heading = 1 }) {
  const terms = termLabels(ad);
  return (
    <VStack>
      <VStack gap={6}>
        <Tag label={categoryOf(ad.categoryId).name} />
        <Text variant="headline" heading={heading} selectable>
          {ad.title}
        </Text>
        <PriceLine ad={ad} isLarge />
        {ad.priceChangedAt && (
          <Text variant="small" tone="muted">
            {priceChangeNote(timeAgo(ad.priceChangedAt))}
          </Text>
        )}
        {terms.length > 0 && (
          <HStack wraps gap={6}>
            {terms.map((label) => (
              <Tag key={label} icon="checkmark" label={label} />
            ))}
          </HStack>
        )}
      </VStack>
      <Panel style={[styles.facts, BETWEEN_FACTS]}>
        {factsOf(ad, Date.now()).map((fact) => (
          <AdFact key={fact.label} {...fact} />
        ))}
        {from && <AdFact icon="navigate-outline" label={TEXT.distance} value={distanceToAd(from, ad)} />}
      </Panel>
    </VStack>
  );
}

export function AdDescription({ ad }) {
  return <Passage title={TEXT.description} text={ad.description} />;
}

const styles = StyleSheet.create({
  facts: { flexDirection: "row", flexWrap: "wrap", padding: 12 },
  fact: { flexGrow: 1, flexBasis: "45%" },
});
