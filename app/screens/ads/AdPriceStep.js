import { readAdQuantity } from "@tarim-agi/rules/adFields";
import { fitsAd } from "@tarim-agi/rules/adOptions";
import { isForRent, TERMS, withRent } from "@tarim-agi/rules/adTerms";
import { AD_WORDING, priceLabel, quantityWithUnit, TERM_NAMES } from "@tarim-agi/rules/adWording";
import { LAND_CATEGORY } from "@tarim-agi/rules/categories";
import { PACKED_UNITS, readPack } from "@tarim-agi/rules/packs";
import { UNIT_NAMES } from "@tarim-agi/rules/units";
import { useState } from "react";

import PhoneField from "#/components/account/PhoneField";
import PriceField from "#/components/ads/PriceField";
import ReadyDayField from "#/components/ads/ReadyDayField";
import { PackField, UnitField } from "#/components/ads/UnitFields";
import PlaceFields from "#/components/places/PlaceFields";
import Button from "#/components/ui/Button";
import ChipsField from "#/components/ui/ChipsField";
import Panel from "#/components/ui/Panel";
import TextField from "#/components/ui/TextField";
import { AD_EDITOR } from "#/text/adEditor";

const OFFERS = [
  { id: false, name: AD_EDITOR.offer.sale },
  { id: true, name: AD_EDITOR.offer.rent },
];

function AmountField({ name, unit, ...field }) {
  const { value: quantity, unit: typedUnit = unit } = readAdQuantity(field.value);
  return (
    <TextField
      label={AD_WORDING[name].label}
      isOptional
      inputMode="decimal"
      suffix={UNIT_NAMES[unit]}
      hint={quantity ? AD_EDITOR.readAs(quantityWithUnit({ quantity, unit: typedUnit })) : undefined}
      {...field}
    />
  );
}

/** What few ads need, behind one button. Whatever has a value shows even where it does not fit, so it can be cleared. */
function Extras({ ad, field, terms }) {
  const has = (option) => ad.terms.includes(option) || Boolean(ad[option]);
  const offers = (option) => fitsAd(option, ad) || has(option);
  const hasAny = [...terms, "minOrder", "readyOn"].some(has);
  const [isOpen, setIsOpen] = useState(hasAny);
  if (hasAny && !isOpen) setIsOpen(true);

  if (!isOpen)
    return <Button kind="neutral" icon="add" label={AD_EDITOR.extras} onPress={() => setIsOpen(true)} />;
  return (
    <>
      <ChipsField
        label={AD_WORDING.terms.label}
        isOptional
        options={terms.filter(offers).map((id) => ({ id, name: TERM_NAMES[id] }))}
        hint={has("organic") ? AD_EDITOR.organicHint : undefined}
        {...field("terms")}
      />
      {offers("minOrder") && <AmountField name="minOrder" unit={ad.unit} {...field("minOrder")} />}
      {offers("readyOn") && <ReadyDayField {...field("readyOn")} />}
    </>
  );
}

export default function AdPriceStep({ form, advice: { field, product, perKg }, asksForPhone }) {
  const ad = form.values;
  const { unit, categoryId, terms } = ad;
  const isPacked = PACKED_UNITS.includes(unit);
  const isLand = categoryId === LAND_CATEGORY;
  const goods = {
    categoryId,
    pack: isPacked && ad.pack && readPack(ad.pack).value,
    quantity: readAdQuantity(ad.quantity).value,
  };

  return (
    <>
      {asksForPhone && (
        <Panel>
          <PhoneField {...AD_EDITOR.phone} {...field("phone")} />
        </Panel>
      )}
      {isLand && (
        <ChipsField
          label={AD_EDITOR.offer.label}
          options={OFFERS}
          value={isForRent(ad)}
          onChange={(isRent) => field("terms").onChange(withRent(terms, isRent))}
        />
      )}
      <UnitField product={product} {...field("unit")} />
      {isPacked && <PackField unit={unit} product={product} {...field("pack")} />}
      <PriceField label={priceLabel(ad)} {...{ unit, goods, perKg }} {...field("price")} />
      <AmountField name="quantity" unit={unit} {...field("quantity")} />
      <PlaceFields province={field("provinceId")} district={field("districtId")} />
      <Extras ad={ad} field={field} terms={TERMS.filter((term) => !isLand || term !== "forRent")} />
    </>
  );
}
