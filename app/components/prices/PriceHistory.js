import { chartPointOf, daysOfHistory, PRICE_WORDING } from "@tarim-agi/rules/priceWording";
import { useState } from "react";

import Button from "#/components/ui/Button";
import Chapter from "#/components/ui/Chapter";
import LineChart from "#/components/ui/LineChart";
import Panel from "#/components/ui/Panel";
import { HStack, VStack } from "#/components/ui/Stacks";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";
import { useSite } from "#/hooks/useSite";

const TEXT = PRICE_WORDING.history;

/** A product's chart, which is also given in words and, on request, day by day. */
export default function PriceHistory({ price }) {
  const [showsRows, setShowsRows] = useState(false);
  const isDemo = useSite().data?.isDemo;
  const days = daysOfHistory(price);

  return (
    <Chapter title={TEXT.title} about={TEXT.legend}>
      <Panel>
        {isDemo && <Tag tone="warning" label={TEXT.sample} />}
        <LineChart
          points={days.map(chartPointOf)}
          label={TEXT.describe(price.history)}
          ends={[days[0], days.at(-1)].map(({ day }) => TEXT.day(day))}
          formatTick={TEXT.tick}
          smallestStep={0.01}
        />
        {price.history.length < days.length && (
          <Text variant="small" tone="muted">
            {TEXT.gaps(price.history)}
          </Text>
        )}
        <Button
          isSmall
          kind="neutral"
          label={showsRows ? TEXT.hideRows : TEXT.showRows}
          aria-expanded={showsRows}
          onPress={() => setShowsRows(!showsRows)}
        />
        {showsRows && (
          <VStack role="list" gap={8}>
            {TEXT.rows(days).map(({ label, value }) => (
              <HStack key={label} accessible role="listitem" wraps isSpread>
                <Text variant="small" tone="muted">
                  {label}
                </Text>
                <Text variant="small">{value}</Text>
              </HStack>
            ))}
          </VStack>
        )}
      </Panel>
    </Chapter>
  );
}
