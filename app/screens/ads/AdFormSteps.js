import { BLANK_AD_FORM } from "@tarim-agi/rules/adFields";
import { AD_WORDING } from "@tarim-agi/rules/adWording";
import { categoriesOfKind } from "@tarim-agi/rules/categories";
import { AD_LIMITS } from "@tarim-agi/rules/limits";
import { RADIUS } from "@tarim-agi/rules/metrics";

import AdCover from "#/components/ads/AdCover";
import { AdDescription, AdOverview } from "#/components/ads/AdOverview";
import ProductField from "#/components/ads/ProductField";
import Photo from "#/components/photos/Photo";
import PhotoWell from "#/components/photos/PhotoWell";
import Notice from "#/components/ui/Notice";
import SelectField from "#/components/ui/SelectField";
import { VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import TextField from "#/components/ui/TextField";
import { AD_EDITOR } from "#/text/adEditor";

import AdPriceStep from "./AdPriceStep";

function ProductStep({ form, advice: { field, product }, photos }) {
  const { title } = form.values;
  const isUnknown = product === null && title.length >= AD_LIMITS.title.min;

  return (
    <>
      <PhotoWell photos={photos} hasCover />
      <VStack gap={0}>
        <TextField
          label={AD_WORDING.title.label}
          placeholder={AD_EDITOR.titleExample}
          limit={AD_LIMITS.title.max}
          {...field("title")}
        />
        {(product || isUnknown || field("productId").error) && (
          <ProductField product={product} title={title} {...field("productId")} />
        )}
      </VStack>
      <TextField
        label={AD_WORDING.description.label}
        placeholder={AD_EDITOR.descriptionExample}
        multiline
        limit={AD_LIMITS.description.max}
        {...field("description")}
      />
      <SelectField
        label={AD_WORDING.categoryId.label}
        options={categoriesOfKind("product")}
        {...field("categoryId")}
      />
      <Notice {...AD_EDITOR.free} />
    </>
  );
}

function Cover({ ad, photos }) {
  if (photos.problem || photos.elsewhere > 0) return <PhotoWell photos={photos} hasCover />;
  const borderRadius = RADIUS.sheet;
  return photos.tiles.length > 0 ? (
    <Photo uri={photos.tiles[0].uri} style={{ aspectRatio: 1.6, borderRadius }} />
  ) : (
    <AdCover ad={ad} style={{ aspectRatio: 2.4, borderRadius }} />
  );
}

function PreviewStep({ form, advice, photos }) {
  const ad = { ...form.cleaned, productId: advice.product?.id, publishedAt: Date.now() };
  return (
    <>
      <Text variant="small" tone="muted">
        {AD_EDITOR.preview}
      </Text>
      <Cover ad={ad} photos={photos} />
      <AdOverview ad={ad} heading={2} />
      <AdDescription ad={ad} />
    </>
  );
}

const PRODUCT_FIELDS = ["title", "productId", "description", "categoryId"];
const OTHER_FIELDS = Object.keys(BLANK_AD_FORM).filter((name) => !PRODUCT_FIELDS.includes(name));

export const STEPS = [
  { Content: ProductStep, fields: PRODUCT_FIELDS },
  { Content: AdPriceStep, fields: ["phone", ...OTHER_FIELDS] },
  { Content: PreviewStep, fields: [] },
];
