import { amountField, priceField, readAdQuantity, toTypedAd } from "@tarim-agi/rules/adFields";
import { hasSameUnit } from "@tarim-agi/rules/changes";
import { GAP } from "@tarim-agi/rules/metrics";
import { placeName } from "@tarim-agi/rules/places";
import { cellName, cellsOf, readCellName, readPastedColumn, unfoldColumn } from "@tarim-agi/rules/priceList";
import { object } from "@tarim-agi/rules/schemas/yup";
import { fold, wordsOf } from "@tarim-agi/rules/text";
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";

import ColumnSheet from "#/components/ads/ColumnSheet";
import PriceListRows from "#/components/ads/PriceListRows";
import Button from "#/components/ui/Button";
import QueryState from "#/components/ui/QueryState";
import Screen, { Footer, ScrollBody } from "#/components/ui/Screen";
import SearchField from "#/components/ui/SearchField";
import { FLEX, HStack } from "#/components/ui/Stacks";
import StateMessage from "#/components/ui/StateMessage";
import SubmitButton from "#/components/ui/SubmitButton";
import TopBar from "#/components/ui/TopBar";
import { usePastedCells } from "#/device/pasting";
import { useForm } from "#/hooks/useForm";
import { useLayout } from "#/hooks/useLayout";
import { useLeaveGuard } from "#/hooks/useLeaveGuard";
import { changePrices, useAdsOnSale } from "#/hooks/useOwnAds";
import { usePriceCheck } from "#/hooks/usePriceCheck";
import { useGoingPrices } from "#/hooks/usePrices";
import { toast } from "#/stores/messages";
import { ADS } from "#/text/ads";
import { AD_TOOL_TITLES } from "#/text/adToolTitles";
import { OWN_ADS } from "#/text/ownAds";
import { PRICE_LIST } from "#/text/priceList";

const schemaOf = ({ unit }, field) =>
  field === "price" ? priceField(() => unit) : amountField(readAdQuantity, () => unit);

const typedCellsOf = (ads) => cellsOf(ads, (ad, field) => toTypedAd(ad)[field]);

const matches = (ad, query) =>
  wordsOf(query).every((word) => fold(`${ad.title} ${placeName(ad)}`).includes(word));

function PriceListForm({ onSale }) {
  // Prices that arrive later must not count as the seller's changes.
  const [seen, setSeen] = useState(onSale);
  const { ads, schema, initialValues } = useMemo(() => {
    const ads = seen.filter(({ id }) => onSale.some((ad) => ad.id === id));
    return {
      ads,
      schema: object(cellsOf(ads, schemaOf)),
      initialValues: typedCellsOf(ads),
    };
  }, [seen, onSale]);
  const [query, setQuery] = useState("");
  const [isPasting, setIsPasting] = useState(false);
  const { isWide } = useLayout();
  const inputs = useRef({});
  const shown = ads.filter((ad) => matches(ad, query));
  const goingPrices = useGoingPrices().items;
  const findSlip = usePriceCheck(({ id, productId }) => ({
    earlier: ads.find((ad) => ad.id === id),
    perKg: goingPrices?.find((price) => price.productId === productId),
  }));

  const form = useForm({
    schema,
    initialValues,
    onProblem: (name) => shown.some(({ id }) => id === readCellName(name).id) || setQuery(""),
    async save(cells) {
      const slip = await findSlip(ads.map((ad) => ({ ...ad, price: cells[cellName(ad.id, "price")] })));
      if (slip) return pointOut(cellName(slip.id, "price"));
      const saved = await changePrices(ads, cells);
      if (saved.length > 0) toast(PRICE_LIST.saved(saved.length));
      return leave();
    },
  });
  const pointOut = (name) => form.review([name], { [name]: true });

  // What was typed for a kilogram says nothing about a ton, so a row whose unit has changed starts again.
  const restartOutdatedRows = useEffectEvent(() => {
    const fresh = onSale.filter((ad) => seen.some((old) => old.id === ad.id && !hasSameUnit(old, ad)));
    if (fresh.length === 0) return;
    setSeen(seen.map((old) => fresh.find(({ id }) => id === old.id) ?? old));
    for (const [name, value] of Object.entries(typedCellsOf(fresh))) form.set(name, value);
  });
  useEffect(() => restartOutdatedRows(), [onSale]);

  const changed = Object.entries(cellsOf(ads))
    .filter(
      ([name, saved]) =>
        form.values[name] !== initialValues[name] &&
        schema.fields[name].cast(form.values[name], { assert: false }) !== saved,
    )
    .map(([name]) => name);
  const leave = useLeaveGuard(changed.length > 0);

  /** Writes a column down `targets`, or returns why it cannot. A shorter one fits only if its start was chosen. */
  function fillDown(text, field, targets, options) {
    const { value: values, problem } = readPastedColumn(text, { rows: targets.length, ...options });
    if (problem) return problem;
    values.forEach((value, index) => value && form.set(cellName(targets[index].id, field), value));
    toast(PRICE_LIST.paste.done(values.filter(Boolean).length));
    return undefined;
  }

  function fillFrom(name, text) {
    const { id, field } = readCellName(name);
    const below = shown.slice(shown.findIndex((ad) => ad.id === id));
    const problem = fillDown(text, field, below, { mayBeShorter: true });
    if (problem) toast(problem, { isProblem: true });
  }

  usePastedCells((text, input) => {
    const name = Object.keys(inputs.current).find((each) => inputs.current[each] === input);
    if (name) fillFrom(name, text);
    return Boolean(name);
  });

  // A cell that is not redrawn keeps its first handler, which must still see today's rows.
  const latest = useRef({});
  latest.current.type = (name, text) => {
    // "12 500" is one number.
    const column = !schema.fields[name].isValidSync(text) && unfoldColumn(text, form.values[name]);
    return column ? fillFrom(name, column) : form.set(name, text);
  };

  function cellProps(ad, field) {
    const name = cellName(ad.id, field);
    const below = shown[shown.indexOf(ad) + 1];
    return {
      ...form.field(name),
      onChange: (text) => latest.current.type(name, text),
      isChanged: changed.includes(name),
      inputRef: (input) => void (inputs.current[name] = input),
      below: below && cellName(below.id, field),
      focus: (other) => inputs.current[other].focus(),
    };
  }

  return (
    <>
      <ScrollBody size="wide" style={{ gap: GAP }}>
        <HStack>
          <SearchField label={PRICE_LIST.search} value={query} onChange={setQuery} style={FLEX.share} />
          <Button
            kind="soft"
            icon={isWide ? "clipboard-outline" : undefined}
            label={PRICE_LIST.paste[isWide ? "label" : "shortLabel"]}
            aria-label={PRICE_LIST.paste.label}
            onPress={() => setIsPasting(true)}
          />
        </HStack>
        {shown.length > 0 ? (
          <PriceListRows ads={shown} cellProps={cellProps} />
        ) : (
          <StateMessage icon="search-outline" {...PRICE_LIST.noMatch} />
        )}
      </ScrollBody>
      <Footer>
        <SubmitButton form={form} label={PRICE_LIST.save(changed.length)} />
      </Footer>
      {isPasting && (
        <ColumnSheet
          count={shown.length}
          onPaste={(text, field) => fillDown(text, field, shown)}
          onClose={() => setIsPasting(false)}
        />
      )}
    </>
  );
}

/** Every price and quantity that is on sale in one form, for the day when they all change. */
export default function PriceListScreen() {
  const ads = useAdsOnSale();
  const publish = { label: ADS.publish, icon: "add", to: ["AdEditor"] };
  return (
    <Screen>
      <TopBar size="wide" title={AD_TOOL_TITLES.priceList} />
      {ads.data?.length > 0 ? (
        <PriceListForm onSale={ads.data} />
      ) : (
        <ScrollBody size="wide">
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
