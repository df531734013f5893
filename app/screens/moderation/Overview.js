import { formatDay } from "@tarim-agi/rules/days";
import { GAP } from "@tarim-agi/rules/metrics";
import { formatDecimal } from "@tarim-agi/rules/numbers";
import { provinceOf } from "@tarim-agi/rules/places";
import { TYPE_NAMES } from "@tarim-agi/rules/wording";
import { useState } from "react";
import { StyleSheet } from "react-native";

import BarList from "#/components/moderation/BarList";
import Button from "#/components/ui/Button";
import LineChart from "#/components/ui/LineChart";
import Notice from "#/components/ui/Notice";
import Panel from "#/components/ui/Panel";
import QueryState, { dataOf } from "#/components/ui/QueryState";
import { ScrollBody } from "#/components/ui/Screen";
import { HStack } from "#/components/ui/Stacks";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";
import { useLayout } from "#/hooks/useLayout";
import { useOverview } from "#/hooks/useModeration";
import { MODERATION } from "#/text/moderation";

const WORDS = MODERATION.overview;
const PROVINCES_SHOWN = 8;

const sum = (counts) => counts.reduce((total, count) => total + count, 0);

function Card({ title, children }) {
  return (
    <Panel style={useLayout().isWide ? styles.half : styles.whole}>
      <Text weight="bold" heading={2}>
        {title}
      </Text>
      {children}
    </Panel>
  );
}

function Growth({ name, total, days }) {
  const counts = days.map((day) => day[name]);
  const summary = WORDS.byDay(sum(counts), days.length);
  return (
    <Card title={WORDS.totals[name]}>
      <HStack wraps isSpread>
        <Text variant="title">{formatDecimal(total)}</Text>
        {counts.at(-1) > 0 && <Tag label={WORDS.today(counts.at(-1))} style={styles.tag} />}
      </HStack>
      <Text variant="small" tone="muted">
        {summary}
      </Text>
      <LineChart
        height={80}
        label={summary}
        points={counts.map((value) => ({ value }))}
        ends={[days[0], days.at(-1)].map(({ day }) => formatDay(day))}
        formatTick={formatDecimal}
      />
    </Card>
  );
}

function Provinces({ counts }) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? counts : counts.slice(0, PROVINCES_SHOWN);
  return (
    <Card title={WORDS.byProvince}>
      {counts.length === 0 && <Text tone="muted">{WORDS.noAds}</Text>}
      <BarList rows={shown.map(({ provinceId, count }) => ({ name: provinceOf(provinceId).name, count }))} />
      {shown.length < counts.length && (
        <Button
          isSmall
          kind="plain"
          label={WORDS.allProvinces(counts.length)}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

function Figures({ overview }) {
  const { accounts, adsByProvince, days, oldestWaitingAt } = overview;
  const totals = { ...overview, accounts: sum(Object.values(accounts)) };
  return (
    <>
      <Notice
        icon="time-outline"
        tone={oldestWaitingAt ? "warning" : "primary"}
        message={oldestWaitingAt ? WORDS.oldest(oldestWaitingAt) : WORDS.nothingWaits}
      />
      <HStack wraps gap={GAP} style={styles.cards}>
        {Object.keys(WORDS.totals).map((name) => (
          <Growth key={name} name={name} total={totals[name]} days={days} />
        ))}
        <Card title={WORDS.byType}>
          <BarList
            rows={Object.entries(accounts).map(([type, count]) => ({ name: TYPE_NAMES[type], count }))}
          />
        </Card>
        <Provinces counts={adsByProvince} />
      </HStack>
    </>
  );
}

export default function Overview() {
  const query = useOverview();
  const overview = dataOf(query);
  return (
    <ScrollBody size="wide" style={styles.body}>
      {overview ? <Figures overview={overview} /> : <QueryState query={query} />}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: GAP },
  cards: { alignItems: "flex-start" },
  half: { flexGrow: 1, flexBasis: "40%" },
  whole: { width: "100%" },
  tag: { alignSelf: "center" },
});
