import { readAdQuantity } from "@tarim-agi/rules/adFields";
import { categoriesOfKind } from "@tarim-agi/rules/categories";
import { AD_LIMITS } from "@tarim-agi/rules/limits";
import { UNIT_NAMES } from "@tarim-agi/rules/units";
import { useRef } from "react";

import { AdDescription, AdOverview } from "#/components/ads/AdOverview";
import PriceField from "#/components/ads/PriceField";
import Photo from "#/components/photos/Photo";
import PhotoWell from "#/components/photos/PhotoWell";
import PlaceFields from "#/components/places/PlaceFields";
import ChipsField from "#/components/ui/ChipsField";
import Notice from "#/components/ui/Notice";
import SelectField from "#/components/ui/SelectField";
import Text from "#/components/ui/Text";
import TextField from "#/components/ui/TextField";
import { quantityWithUnit } from "#/text/ads";
import { AD_EDITOR } from "#/text/ownAds";
import { RADIUS } from "#/theme/metrics";

import { suggestCategory } from "./suggestCategory";

const UNIT_OPTIONS = Object.entries(UNIT_NAMES).map(([id, name]) => ({ id, name }));

function ProductStep({ form, photos }) {
  // The category follows the title until the seller picks one, or comes to this step with one.
  const isCategoryChosen = useRef(form.values.categoryId !== null);
  function chooseCategory(id) {
    isCategoryChosen.current = id !== null;
    form.set("categoryId", id);
  }
  function changeTitle(title) {
    if (!isCategoryChosen.current) form.set("categoryId", suggestCategory(title));
    form.set("title", title);
  }

  return (
    <>
      <PhotoWell photos={photos} hasCover />
      <TextField
        label={AD_EDITOR.title}
        placeholder={AD_EDITOR.titleExample}
        limit={AD_LIMITS.title.max}
        {...form.field("title")}
        onChange={changeTitle}
      />
      <SelectField
        label={AD_EDITOR.category}
        options={categoriesOfKind("product")}
        {...form.field("categoryId")}
        onChange={chooseCategory}
      />
      <TextField
        label={AD_EDITOR.description}
        placeholder={AD_EDITOR.descriptionExample}
        multiline
        limit={AD_LIMITS.description.max}
        {...form.field("description")}
      />
      <Notice {...AD_EDITOR.free} />
    </>
  );
}

function PriceStep({ form, asksForPhone }) {
  const { unit } = form.values;
  const { value: quantity, unit: typedUnit = unit } = readAdQuantity(form.values.quantity);

  return (
    <>
      <ChipsField label={AD_EDITOR.unit} options={UNIT_OPTIONS} {...form.field("unit")} />
      <PriceField label={AD_EDITOR.price} unit={unit} {...form.field("price")} />
      <TextField
        label={AD_EDITOR.quantity}
        isOptional
        inputMode="decimal"
        suffix={UNIT_NAMES[unit]}
        hint={quantity ? AD_EDITOR.readAs(quantityWithUnit({ quantity, unit: typedUnit })) : undefined}
        {...form.field("quantity")}
      />
      <PlaceFields province={form.field("provinceId")} district={form.field("districtId")} />
      {asksForPhone && (
        <TextField {...AD_EDITOR.phone} inputMode="tel" autoComplete="tel" {...form.field("phone")} />
      )}
    </>
  );
}

function PreviewStep({ form, photos }) {
  const ad = { ...form.cleaned, publishedAt: Date.now() };
  return (
    <>
      <Text variant="small" tone="muted">
        {AD_EDITOR.preview}
      </Text>
      {photos.problem || photos.elsewhere > 0 ? (
        <PhotoWell photos={photos} hasCover />
      ) : (
        <Photo uri={photos.tiles[0]?.uri} style={{ aspectRatio: 1.6, borderRadius: RADIUS.sheet }} />
      )}
      <AdOverview ad={ad} heading={2} />
      <AdDescription ad={ad} />
    </>
  );
}

export const STEPS = [
  { Content: ProductStep, fields: ["title", "categoryId", "description"] },
  { Content: PriceStep, fields: ["unit", "price", "quantity", "provinceId", "districtId", "phone"] },
  { Content: PreviewStep, fields: [] },
];
