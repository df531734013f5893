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

// A key press would redraw a hundred inputs. A cell's handlers depend only on its other props.
const hasSameValues = (before, after) =>
  Object.keys(after).every((name) => typeof after[name] === "function" || after[name] === before[name]);

/** A changed amount is echoed as it was read: "12.500" and "12,50" are one slip apart. */
const AmountCell = memo(function AmountCell({
  ad,
  field,
  isChanged,
  isInTable,
  inputRef,
  below,
  focus,
  ...input
}) {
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
}, hasSameValues);

const AdName = memo(function AdName({ ad }) {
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
});

function Table({ ads, cellProps }) {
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
      {ads.map((ad) => (
        <View key={ad.id} role="row" style={[styles.row, styles.ruled]}>
          <View role="rowheader" style={styles.ad}>
            <AdName ad={ad} />
          </View>
          <View role="cell" style={styles.saved}>
            <Text tone="muted" style={styles.savedPrice}>
              {priceWithUnit(ad)}
            </Text>
          </View>
          {PRICE_LIST_FIELDS.map((field) => (
            <View key={field} role="cell" style={styles[field]}>
              <AmountCell isInTable ad={ad} field={field} {...cellProps(ad, field)} />
            </View>
          ))}
        </View>
      ))}
    </Panel>
  );
}

function Cards({ ads, cellProps }) {
  const styles = useStyles();
  return ads.map((ad) => (
    <Panel key={ad.id} style={styles.card}>
      <AdName ad={ad} />
      <HStack wraps gap={GAP} style={styles.amounts}>
        {PRICE_LIST_FIELDS.map((field) => (
          <AmountCell key={field} ad={ad} field={field} style={FLEX.field} {...cellProps(ad, field)} />
        ))}
      </HStack>
    </Panel>
  ));
}

/** Ads with their price and quantity to edit. `cellProps(ad, field)` gives each input's props. */
export default function PriceListRows(props) {
  return useLayout().isWide ? <Table {...props} /> : <Cards {...props} />;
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
