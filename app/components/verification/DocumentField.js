import { GAP, RADIUS } from "@tarim-agi/rules/metrics";
import { Image } from "expo-image";
import { ActivityIndicator, View } from "react-native";

import DashedWell from "#/components/photos/DashedWell";
import PhotoButtons from "#/components/photos/PhotoButtons";
import UploadOverlay from "#/components/photos/UploadOverlay";
import { usePhotoSource } from "#/components/photos/usePhotoSource";
import Zoomable from "#/components/photos/Zoomable";
import Button from "#/components/ui/Button";
import Field from "#/components/ui/Field";
import Icon from "#/components/ui/Icon";
import IconButton from "#/components/ui/IconButton";
import { FLEX, HStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { PHOTOS } from "#/text/photos";
import { VERIFICATION as TEXT } from "#/text/verification";
import { themedStyles, useColors } from "#/theme/ThemeProvider";

import DocumentView from "./DocumentView";

function PhotoPreview({ photo, onReplace }) {
  const styles = useStyles();
  const [tile] = photo.tiles;

  return (
    <>
      <View style={styles.preview}>
        <Zoomable>
          <Image
            source={tile.uri}
            cachePolicy="none"
            allowDownscaling={false}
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

function FilePreview({ file }) {
  return (
    <>
      <DocumentView key={file.pageUrls[0]} pageUrls={file.pageUrls} height={360} />
      <HStack>
        <Button
          isSmall
          kind="soft"
          icon="document-text-outline"
          label={TEXT.replaceDocument}
          onPress={file.choose}
          style={FLEX.share}
        />
        <IconButton
          kind="bare"
          tone="danger"
          icon="trash-outline"
          label={TEXT.pdf.remove}
          onPress={file.remove}
        />
      </HStack>
    </>
  );
}

function Well({ icon, label, about, busyLabel, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <DashedWell style={styles.well} {...props}>
      {busyLabel ? (
        <ActivityIndicator color={colors.primary} aria-hidden />
      ) : (
        <Icon name={icon} size={32} tone="primary" />
      )}
      <Text weight="semibold" tone="primary" isCentred>
        {label}
      </Text>
      <Text variant="small" tone="muted" isCentred>
        {busyLabel || about}
      </Text>
    </DashedWell>
  );
}

/**
 * A document as the `file` of a `useDocumentFile` or the one `photo` of a `usePhotos`, whole and
 * zoomable, so that its sender can see whether it can be read.
 */
export default function DocumentField({ file, photo, error, pointedOut }) {
  const styles = useStyles();
  const source = usePhotoSource(photo);
  const isBusy = file.isSending || photo.preparing > 0;
  const preview =
    (photo.tiles.length > 0 && <PhotoPreview photo={photo} onReplace={source.choose} />) ||
    (file.pageUrls && <FilePreview file={file} />);
  const problem = photo.tiles.length > 0 ? photo.problem : file.problem;

  return (
    <Field
      label={TEXT.document}
      hint={preview ? TEXT.legibilityHint : TEXT.documentHint}
      error={problem ?? (photo.isSettled && !isBusy ? error : undefined)}
      pointedOut={pointedOut}
    >
      {preview || (
        <HStack wraps style={styles.wells}>
          <Well
            icon="document-text-outline"
            {...TEXT.pdf.add}
            busyLabel={file.isSending && TEXT.pdf.progress(file.progress)}
            disabled={isBusy}
            onPress={file.choose}
          />
          <Well
            icon="camera-outline"
            {...TEXT.addPhoto}
            busyLabel={photo.preparing > 0 && PHOTOS.preparing}
            disabled={isBusy}
            onPress={source.choose}
          />
        </HStack>
      )}
      {source.sheet}
    </Field>
  );
}

const useStyles = themedStyles((colors, { isCramped }) => ({
  wells: { alignItems: "stretch" },
  well: { flexGrow: 1, flexBasis: isCramped ? "100%" : 140, gap: 4, padding: GAP },
  preview: {
    aspectRatio: 4 / 3,
    overflow: "hidden",
    borderRadius: RADIUS.field,
    backgroundColor: colors.well,
  },
}));
