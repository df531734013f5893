import { priceWithUnit, quantityWithUnit } from "@tarim-agi/rules/adWording";
import { categoryOf } from "@tarim-agi/rules/categories";
import { placeName } from "@tarim-agi/rules/places";
import { StyleSheet } from "react-native";

import Icon from "#/components/ui/Icon";
import Panel from "#/components/ui/Panel";
import { FLEX, HStack, VStack } from "#/components/ui/Stacks";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";
import { describeField } from "#/text/conflicts";
import { SPREADSHEET } from "#/text/spreadsheet";

import ConflictChoice from "./ConflictChoice";
import { describeValues } from "./describeValues";

const TONES = {
  create: "primary",
  update: "primary",
  unchanged: "muted",
  error: "danger",
  conflict: "warning",
};

/** A row's `action`, or "conflict" for one that only waits for a choice. */
export const kindOf = ({ action, conflicts }) => (action === "error" && conflicts ? "conflict" : action);

function NewAd({ ad }) {
  const facts = [ad.quantity && quantityWithUnit(ad), categoryOf(ad.categoryId).name, placeName(ad)];
  return (
    <VStack gap={2}>
      <Text weight="bold" tone="primary">
        {priceWithUnit(ad)}
      </Text>
      <Text variant="small">{facts.filter(Boolean).join(" · ")}</Text>
      <Text variant="small" tone="muted" numberOfLines={2}>
        {ad.description}
      </Text>
    </VStack>
  );
}

function Changes({ row: { ad, saved = {}, conflicts = [] } }) {
  const names = Object.keys(saved).filter((name) => !conflicts.includes(name));
  const earlier = describeValues(saved, names);
  return describeValues(ad, names).map(({ name, label, value }, index) => (
    <HStack
      key={name}
      wraps
      gap={6}
      role="group"
      aria-label={`${label}. ${SPREADSHEET.change(earlier[index].value, value)}`}
      accessible
    >
      <Text variant="small" tone="muted">{`${label}:`}</Text>
      <Text variant="small" tone="muted" style={[FLEX.shrink, styles.replaced]}>
        {earlier[index].value}
      </Text>
      <Icon name="arrow-forward" size={14} tone="muted" />
      <Text variant="small" weight="semibold" style={FLEX.shrink}>
        {value}
      </Text>
    </HStack>
  ));
}

function Problems({ fields }) {
  return Object.entries(fields).map(([name, message]) => (
    <Text key={name} variant="small" tone="danger">
      {name !== "row" && (
        <Text
          variant="small"
          tone="danger"
          weight="semibold"
        >{`${SPREADSHEET.columns[name] ?? describeField(name).label}: `}</Text>
      )}
      {message}
    </Text>
  ));
}

/** What one row of a table will create or change, or why it cannot. */
export default function PreviewRow({ row, choice, onChoose }) {
  const kind = kindOf(row);
  return (
    <Panel role="listitem" style={styles.row}>
      <HStack style={styles.head}>
        <VStack gap={0} fills>
          <Text variant="caption" tone="muted">
            {SPREADSHEET.line(row.line)}
          </Text>
          <Text weight="semibold">{row.ad.title ?? SPREADSHEET.untitled}</Text>
        </VStack>
        <Tag label={SPREADSHEET.kinds[kind]} tone={TONES[kind]} />
      </HStack>
      {kind === "create" && <NewAd ad={row.ad} />}
      {kind === "error" && <Problems fields={row.fields} />}
      {row.isOffSale && (
        <Text variant="small" tone="muted">
          {SPREADSHEET.offSale}
        </Text>
      )}
      <Changes row={row} />
      {row.doubt && kind !== "unchanged" && (
        <Text variant="small" tone="warning">
          {SPREADSHEET.doubts[row.doubt]}
        </Text>
      )}
      {row.conflicts && <ConflictChoice row={row.asRead} choice={choice} onChoose={onChoose} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4 },
  head: { alignItems: "flex-start" },
  replaced: { textDecorationLine: "line-through" },
});
