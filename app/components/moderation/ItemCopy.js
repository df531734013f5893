import { categoryOf } from "@tarim-agi/rules/categories";
import { GAP, RADIUS } from "@tarim-agi/rules/metrics";
import { useState } from "react";

import PriceLine from "#/components/ads/PriceLine";
import Photo from "#/components/photos/Photo";
import PhotoGallery from "#/components/photos/PhotoGallery";
import Detail from "#/components/trust/Detail";
import Button from "#/components/ui/Button";
import { HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import Touchable from "#/components/ui/Touchable";
import { MODERATION } from "#/text/moderation";
import { PHOTOS } from "#/text/photos";
import { themedStyles } from "#/theme/ThemeProvider";

const EXCERPT_LENGTH = 400;

// A topic's link can hide behind harmless words.
const linksIn = (blocks = []) =>
  blocks.flatMap(({ spans, items }) =>
    spans ? spans.map(({ href }) => href).filter(Boolean) : items.flatMap((item) => linksIn(item.blocks)),
  );

function Thumbnails({ urls }) {
  const styles = useStyles();
  const [index, setIndex] = useState(null);
  return (
    <HStack wraps>
      {urls.map((url, place) => (
        <Touchable key={url} aria-label={PHOTOS.enlarge(place + 1)} onPress={() => setIndex(place)}>
          <Photo url={url} style={styles.thumbnail} />
        </Touchable>
      ))}
      {index !== null && (
        <PhotoGallery urls={urls} index={index} onChange={setIndex} onClose={() => setIndex(null)} />
      )}
    </HStack>
  );
}

/** The words and photos of any kind of item, as moderation keeps them. Nothing in it is a live link. */
export default function ItemCopy({ content, caption }) {
  const styles = useStyles();
  const [isWhole, setIsWhole] = useState(false);
  const { title, text, photos, unit, categoryId, blocks } = content;
  const isCut = !isWhole && text?.length > EXCERPT_LENGTH;
  const facts = { ...content, category: categoryOf(categoryId)?.name, links: linksIn(blocks).join("\n") };

  return (
    <VStack gap={6} style={styles.copy}>
      {caption && (
        <Text variant="caption" weight="semibold" tone="muted">
          {caption}
        </Text>
      )}
      {title && <Text weight="semibold">{title}</Text>}
      {unit && <PriceLine ad={content} />}
      {Boolean(text) && (
        <Text variant="small" selectable>
          {isCut ? `${text.slice(0, EXCERPT_LENGTH)}…` : text}
        </Text>
      )}
      {isCut && (
        <Button
          isSmall
          kind="plain"
          label={MODERATION.item.readAll}
          onPress={() => setIsWhole(true)}
          style={styles.readAll}
        />
      )}
      {Object.entries(MODERATION.item.facts).map(([name, label]) => (
        <Detail key={name} label={label} value={facts[name]} />
      ))}
      {photos.length > 0 && <Thumbnails urls={photos} />}
    </VStack>
  );
}

const useStyles = themedStyles((colors) => ({
  copy: { padding: GAP, borderRadius: RADIUS.card, backgroundColor: colors.well },
  thumbnail: { width: 72, height: 72, borderRadius: 10 },
  readAll: { alignSelf: "flex-start" },
}));
