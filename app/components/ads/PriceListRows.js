import { readAdPrice, readAdQuantity } from "@tarim-agi/rules/adFields";
import { priceWithUnit, quantityWithUnit } from "@tarim-agi/rules/adWording";
import { GAP } from "@tarim-agi/rules/metrics";
import { placeName } from "@tarim-agi/rules/places";
import { PRICE_LIST_FIELDS } from "@tarim-agi/rules/priceList";
import { UNIT_NAMES } from "@tarim-agi/rules/units";
import { memo } from "react";
import { View } from "react-native";

import Decoration from "#/components/ui/Decoration";
import Panel from "#/components/ui/Panel";
import { FLEX, HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import TextField from "#/components/ui/TextField";
import { useLayout } from "#/hooks/useLayout";
import { PRICE_LIST } from "#/text/priceList";
import { themedStyles } from "#/theme/ThemeProvider";

import AdCover from "./AdCover";

const { columns: COLUMNS } = PRICE_LIST;

const AMOUNTS = {
  price: { read: readAdPrice, format: priceWithUnit, suffix: (unit) => `₺ / ${UNIT_NAMES[unit]}` },
  quantity: { read: readAdQuantity, format: quantityWithUnit, suffix: (unit) => UNIT_NAMES[unit] },
};

/** A changed amount is echoed as it was read: "12.500" and "12,50" are one slip apart. */
function AmountCell({ ad, field, isChanged, isInTable, inputRef, below, focus, ...input }) {
  const styles = useStyles();
  const { read, format, suffix } = AMOUNTS[field];
  const { value } = read(input.value);
  return (
    <TextField
      aria-label={PRICE_LIST.cell(ad.title, COLUMNS[field])}
      {...(isInTable ? { suffix: suffix(ad.unit) } : { label: `${COLUMNS[field]} (${suffix(ad.unit)})` })}
      hint={isChanged && value ? format({ ...ad, [field]: value }) : undefined}
      ref={inputRef}
      onSubmitEditing={() => below && focus(below)}
      submitBehavior={below ? "submit" : "blurAndSubmit"}
      inputMode="decimal"
      enterKeyHint="next"
      selectTextOnFocus
      inputStyle={isChanged && styles.changed}
      {...input}
    />
  );
}

function AdName({ ad }) {
  return (
    <HStack gap={GAP}>
      <Decoration>
        <AdCover ad={ad} style={useStyles().photo} />
      </Decoration>
      <VStack gap={0} fills>
        <Text weight="semibold">{ad.title}</Text>
        <Text variant="small" tone="muted">
          {placeName(ad)}
        </Text>
      </VStack>
    </HStack>
  );
}

// A key press would redraw fifty rows. A cell's handlers depend only on its other props.
const isSameCell = (before, after) =>
  Object.keys(after).every((name) => typeof after[name] === "function" || after[name] === before[name]);

const isSameRow = (before, after) =>
  after.cells.every((cell, index) => isSameCell(before.cells[index], cell));

const TableRow = memo(function TableRow({ ad, cells }) {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.row, styles.ruled]}>
      <View role="rowheader" style={styles.ad}>
        <AdName ad={ad} />
      </View>
      <View role="cell" style={styles.saved}>
        <Text tone="muted" style={styles.savedPrice}>
          {priceWithUnit(ad)}
        </Text>
      </View>
      {cells.map((cell) => (
        <View key={cell.field} role="cell" style={styles[cell.field]}>
          <AmountCell isInTable {...cell} />
        </View>
      ))}
    </View>
  );
}, isSameRow);

const Card = memo(function Card({ ad, cells }) {
  const styles = useStyles();
  return (
    <Panel style={styles.card}>
      <AdName ad={ad} />
      <HStack wraps gap={GAP} style={styles.amounts}>
        {cells.map((cell) => (
          <AmountCell key={cell.field} style={FLEX.field} {...cell} />
        ))}
      </HStack>
    </Panel>
  );
}, isSameRow);

function Table({ children }) {
  const styles = useStyles();
  return (
    <Panel isFlush role="table">
      <View role="row" style={[styles.row, styles.header]}>
        {Object.entries(COLUMNS).map(([column, name]) => (
          <Text
            key={column}
            role="columnheader"
            variant="small"
            weight="semibold"
            tone="muted"
            style={styles[column]}
          >
            {name}
          </Text>
        ))}
      </View>
      {children}
    </Panel>
  );
}

/** Ads with their price and quantity to edit. `cellProps(ad, field)` gives each input's props. */
export default function PriceListRows({ ads, cellProps }) {
  const { isWide } = useLayout();
  const Row = isWide ? TableRow : Card;
  const cellsIn = (ad) => PRICE_LIST_FIELDS.map((field) => ({ ad, field, ...cellProps(ad, field) }));
  const rows = ads.map((ad) => <Row key={ad.id} ad={ad} cells={cellsIn(ad)} />);
  return isWide ? <Table>{rows}</Table> : rows;
}

const useStyles = themedStyles((colors) => ({
  card: { padding: GAP, gap: 8 },
  amounts: { alignItems: "flex-start" },
  photo: { width: 52, height: 52, borderRadius: 10 },
  changed: { color: colors.primary },
  row: { flexDirection: "row", gap: 16, paddingHorizontal: 16, paddingVertical: 8 },
  header: { paddingVertical: GAP, backgroundColor: colors.well },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  ad: { flex: 7, minWidth: 0 },
  saved: { flex: 3, minWidth: 0 },
  savedPrice: { paddingTop: 15 },
  price: { flex: 4, minWidth: 160 },
  quantity: { flex: 4, minWidth: 140 },
}));
