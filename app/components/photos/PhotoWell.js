import { RADIUS } from "@tarim-agi/rules/metrics";
import { useState } from "react";
import { ActivityIndicator, View } from "react-native";

import Field from "#/components/ui/Field";
import Icon from "#/components/ui/Icon";
import MenuSheet from "#/components/ui/MenuSheet";
import { FLEX, HStack } from "#/components/ui/Stacks";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";
import Touchable from "#/components/ui/Touchable";
import { PHOTOS } from "#/text/photos";
import { themedStyles, useColors } from "#/theme/ThemeProvider";

import DashedWell from "./DashedWell";
import Photo from "./Photo";
import UploadOverlay from "./UploadOverlay";
import { usePhotoSource } from "./usePhotoSource";

/** Why a form with these photos cannot be sent yet, for `SubmitButton`; null if it can. */
export function photosBlocker({ isSettled, problem, elsewhere }) {
  if (isSettled) return null;
  if (elsewhere > 0) return PHOTOS.blockedElsewhere;
  return problem ? PHOTOS.blocked : PHOTOS.waiting;
}

function PhotoMenu({ photos, index, hasCover, onClose }) {
  const { key, problem } = photos.tiles[index];
  const isLast = index === photos.tiles.length - 1;
  const rows = [
    problem && { icon: "refresh", label: PHOTOS.retry, about: problem, onPress: () => photos.retry(key) },
    hasCover &&
      index > 0 && { icon: "star-outline", label: PHOTOS.makeCover, onPress: () => photos.moveTo(key, 0) },
    index > 0 && { icon: "arrow-back", label: PHOTOS.earlier, onPress: () => photos.moveTo(key, index - 1) },
    !isLast && { icon: "arrow-forward", label: PHOTOS.later, onPress: () => photos.moveTo(key, index + 1) },
    { icon: "trash-outline", tone: "danger", label: PHOTOS.remove, onPress: () => photos.remove(key) },
  ];
  return <MenuSheet title={PHOTOS.numbered(index + 1)} rows={rows} onClose={onClose} />;
}

/** The photos of a `usePhotos`, in a grid. A tap on one offers to retry, move or remove it. */
export default function PhotoWell({ photos, hasCover, error, pointedOut }) {
  const styles = useStyles();
  const colors = useColors();
  const source = usePhotoSource(photos);
  const [openIndex, setOpenIndex] = useState(null);
  const { tiles, max, preparing, canAdd } = photos;

  return (
    <Field
      error={error ?? photos.problem}
      hint={photos.elsewhere > 0 ? PHOTOS.waitingElsewhere(photos.elsewhere) : undefined}
      pointedOut={pointedOut}
    >
      <HStack isSpread>
        <Text variant="small" weight="semibold">
          {PHOTOS.label}
        </Text>
        <Text variant="caption" tone="muted">{`${tiles.length} / ${max}`}</Text>
      </HStack>
      <View style={styles.grid}>
        {tiles.map((tile, index) => (
          <View key={tile.key} style={styles.cell}>
            <Touchable
              aria-label={(tile.problem ? PHOTOS.failed : PHOTOS.numbered)(index + 1)}
              aria-busy={!tile.url && !tile.problem}
              onPress={() => setOpenIndex(index)}
              style={styles.tile}
            >
              <Photo uri={tile.uri} style={FLEX.share} />
              <UploadOverlay tile={tile} />
              {hasCover && index === 0 && tile.url && <Tag label={PHOTOS.cover} style={styles.cover} />}
            </Touchable>
          </View>
        ))}
        {Array.from({ length: preparing }, (_, index) => (
          <View key={index} style={styles.cell}>
            <ActivityIndicator
              color={colors.primary}
              aria-label={PHOTOS.preparing}
              style={[styles.tile, styles.preparing]}
            />
          </View>
        ))}
        {canAdd && (
          <View style={tiles.length + preparing === 0 ? styles.wideCell : styles.cell}>
            <DashedWell aria-label={PHOTOS.addLabel} onPress={source.choose} style={FLEX.share}>
              <Icon name="camera-outline" size={26} tone="primary" />
              <Text variant="small" weight="semibold" tone="primary">
                {tiles.length + preparing === 0 ? PHOTOS.addLabel : PHOTOS.add}
              </Text>
            </DashedWell>
          </View>
        )}
      </View>
      {source.sheet}
      {tiles[openIndex] && (
        <PhotoMenu photos={photos} index={openIndex} hasCover={hasCover} onClose={() => setOpenIndex(null)} />
      )}
    </Field>
  );
}

const useStyles = themedStyles((colors, { isCramped }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -4 },
  cell: { width: isCramped ? "33.3%" : "25%", aspectRatio: 1, padding: 4 },
  wideCell: { width: "100%", aspectRatio: isCramped ? 2.5 : 4, padding: 4 },
  tile: { flex: 1, overflow: "hidden", borderRadius: RADIUS.card },
  preparing: { backgroundColor: colors.well },
  cover: { position: "absolute", bottom: 4, alignSelf: "center" },
}));
