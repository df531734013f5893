import { categoryOf } from "@tarim-agi/rules/categories";
import { useState } from "react";
import { StyleSheet } from "react-native";

import ActionRow from "#/components/ui/ActionRow";
import Button from "#/components/ui/Button";
import Field from "#/components/ui/Field";
import SearchField from "#/components/ui/SearchField";
import Sheet from "#/components/ui/Sheet";
import { FLEX, HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { useProductSearch } from "#/hooks/useProducts";
import { useIsOnline } from "#/stores/connection";
import { AD_EDITOR } from "#/text/adEditor";
import { COMMON } from "#/text/common";

import GoodsPicture from "./GoodsPicture";

const TEXT = AD_EDITOR.product;

function ProductSheet({ title, chosenId, onChoose, onClose }) {
  const [q, setQ] = useState("");
  const { data, error } = useProductSearch(q, title);
  const products = (q && data?.items) || [];
  const failure = useIsOnline() ? error?.message : COMMON.offline.cannotWrite;

  return (
    <Sheet title={TEXT.sheetTitle} onClose={onClose}>
      <SearchField label={TEXT.search} value={q} onChange={setQ} />
      <VStack gap={0} role="radiogroup" aria-label={TEXT.sheetTitle} style={styles.results}>
        {products.map(({ id, name, categoryId }) => (
          <ActionRow
            key={id}
            label={name}
            about={categoryOf(categoryId).name}
            isSelected={id === chosenId}
            onPress={() => onChoose(id)}
          />
        ))}
        {products.length === 0 && (
          <Text tone="muted">{failure ?? (q && data ? TEXT.noMatch : TEXT.hint)}</Text>
        )}
      </VStack>
    </Sheet>
  );
}

/** The `product` that an ad's `title` sells, or null if none was found, with a way to choose another. */
export default function ProductField({ product, title, onChange, error, pointedOut }) {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  function choose(id) {
    onChange(id);
    close();
  }

  return (
    <Field error={error} pointedOut={pointedOut}>
      <HStack gap={10}>
        {product && <GoodsPicture productId={product.id} style={styles.picture} />}
        <Text variant="small" {...(product ? { weight: "semibold" } : { tone: "muted" })} style={FLEX.share}>
          {product ? TEXT.named(product.name) : TEXT.unknown}
        </Text>
        <Button
          isSmall
          kind="plain"
          label={product ? TEXT.change : TEXT.choose}
          onPress={() => setIsOpen(true)}
        />
      </HStack>
      {isOpen && <ProductSheet title={title} chosenId={product?.id} onChoose={choose} onClose={close} />}
    </Field>
  );
}

const styles = StyleSheet.create({ picture: { width: 32, height: 32 }, results: { minHeight: 168 } });
