import { StyleSheet, View } from "react-native";

import Avatar from "#/components/people/Avatar";
import PhotoButtons from "#/components/photos/PhotoButtons";
import UploadOverlay from "#/components/photos/UploadOverlay";
import { usePhotoSource } from "#/components/photos/usePhotoSource";
import Field from "#/components/ui/Field";
import { HStack } from "#/components/ui/Stacks";
import { ACCOUNT } from "#/text/account";
import { PHOTOS } from "#/text/photos";

const SIZE = 80;

/** The one photo of a `usePhotos`, as a profile's. */
export default function AvatarField({ photo, displayName }) {
  const source = usePhotoSource(photo);
  const [tile] = photo.tiles;

  return (
    <Field label={ACCOUNT.form.photo} isOptional error={photo.problem}>
      <HStack wraps gap={12}>
        <View style={styles.disc}>
          <Avatar person={{ displayName }} uri={tile?.uri} size={SIZE} />
          {tile && <UploadOverlay tile={tile} />}
        </View>
        <PhotoButtons
          photo={photo}
          chooseLabel={tile ? ACCOUNT.form.changePhoto : PHOTOS.addLabel}
          onChoose={source.choose}
        />
      </HStack>
      {source.sheet}
    </Field>
  );
}

const styles = StyleSheet.create({ disc: { borderRadius: SIZE / 2, overflow: "hidden" } });
