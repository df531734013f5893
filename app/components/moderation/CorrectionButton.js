import { categoriesOfKind, categoryOf } from "@tarim-agi/rules/categories";
import { filingSchema } from "@tarim-agi/rules/schemas/moderation";
import { useState } from "react";

import ProductField from "#/components/ads/ProductField";
import Button from "#/components/ui/Button";
import SelectField from "#/components/ui/SelectField";
import Sheet from "#/components/ui/Sheet";
import SubmitButton from "#/components/ui/SubmitButton";
import Text from "#/components/ui/Text";
import { useForm } from "#/hooks/useForm";
import { decide } from "#/hooks/useModeration";
import { useProposal } from "#/hooks/useProducts";
import { useShortcuts } from "#/hooks/useShortcuts";
import { DECISIONS } from "#/text/decisions";

const WORDS = DECISIONS.correct;

function CorrectionSheet({ item, content, onClose }) {
  const form = useForm({
    schema: filingSchema,
    initialValues: { categoryId: content.categoryId, productId: null },
    save: (filing) => decide("correct", item, filing).then(onClose),
  });
  // Without a title every product is offered: the title may be what misled.
  const { product } = useProposal({ title: "", product: form.values.productId ?? content.productId });
  useShortcuts({ "mod+enter": form.submit });

  return (
    <Sheet title={WORDS.title} onClose={onClose} footer={<SubmitButton form={form} label={WORDS.label} />}>
      <Text variant="small" tone="muted">
        {WORDS.message}
      </Text>
      <SelectField
        label={WORDS.category}
        options={categoriesOfKind(categoryOf(content.categoryId).kind)}
        {...form.field("categoryId")}
      />
      {categoryOf(content.categoryId).kind === "product" && (
        <ProductField product={product} title="" {...form.field("productId")} />
      )}
    </Sheet>
  );
}

/** Moves an item to another category or product. Nothing for one that has neither, or is deleted. */
export default function CorrectionButton({ item, shortcut, ...button }) {
  const [isOpen, setIsOpen] = useState(false);
  const content = item.currentContent ?? item.content;
  const canCorrect = item.itemStatus !== "deleted" && Boolean(content.categoryId);
  useShortcuts({ [shortcut]: () => setIsOpen(true) }, canCorrect && Boolean(shortcut));
  if (!canCorrect) return null;

  return (
    <>
      <Button isSmall kind="neutral" label={WORDS.label} onPress={() => setIsOpen(true)} {...button} />
      {isOpen && <CorrectionSheet item={item} content={content} onClose={() => setIsOpen(false)} />}
    </>
  );
}
