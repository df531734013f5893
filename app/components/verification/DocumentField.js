import { Image } from "expo-image";
import { ActivityIndicator, View } from "react-native";

import DashedWell from "#/components/photos/DashedWell";
import PhotoButtons from "#/components/photos/PhotoButtons";
import UploadOverlay from "#/components/photos/UploadOverlay";
import { usePhotoSource } from "#/components/photos/usePhotoSource";
import Zoomable from "#/components/photos/Zoomable";
import Field from "#/components/ui/Field";
import Icon from "#/components/ui/Icon";
import { FLEX, HStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { PHOTOS } from "#/text/photos";
import { VERIFICATION as TEXT } from "#/text/verification";
import { GUTTER, RADIUS } from "#/theme/metrics";
import { themedStyles, useColors } from "#/theme/ThemeProvider";

function Preview({ photo, onReplace }) {
  const styles = useStyles();
  const [tile] = photo.tiles;

  return (
    <>
      <View style={styles.preview}>
        <Zoomable>
          <Image
            source={tile.uri}
            cachePolicy="none"
            contentFit="contain"
            accessibilityLabel={TEXT.document}
            style={FLEX.share}
          />
        </Zoomable>
        <UploadOverlay tile={tile} />
      </View>
      <HStack>
        <PhotoButtons
          photo={photo}
          chooseLabel={TEXT.replaceDocument}
          onChoose={onReplace}
          style={FLEX.share}
        />
      </HStack>
    </>
  );
}

/** The one photo of a `usePhotos`, whole and zoomable, so that its sender can see whether it can be read. */
export default function DocumentField({ photo, error, pointedOut }) {
  const styles = useStyles();
  const colors = useColors();
  const source = usePhotoSource(photo);
  const hasPhoto = photo.tiles.length > 0;

  return (
    <Field
      label={TEXT.document}
      hint={hasPhoto ? TEXT.legibilityHint : TEXT.documentHint}
      error={hasPhoto ? (photo.problem ?? (photo.isSettled ? error : undefined)) : error}
      pointedOut={pointedOut}
    >
      {hasPhoto ? (
        <Preview photo={photo} onReplace={source.choose} />
      ) : (
        <DashedWell onPress={source.choose} style={styles.well}>
          {photo.preparing > 0 ? (
            <ActivityIndicator color={colors.primary} aria-label={PHOTOS.preparing} />
          ) : (
            <Icon name="document-attach-outline" size={32} tone="primary" />
          )}
          <Text weight="semibold" tone="primary" isCentred>
            {TEXT.addDocument}
          </Text>
          <Text variant="small" tone="muted" isCentred>
            {TEXT.documentKinds}
          </Text>
        </DashedWell>
      )}
      {source.sheet}
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  well: { minHeight: 132, gap: 4, padding: GUTTER },
  preview: {
    aspectRatio: 4 / 3,
    overflow: "hidden",
    borderRadius: RADIUS.field,
    backgroundColor: colors.well,
  },
}));
