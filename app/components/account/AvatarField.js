import { StyleSheet, View } from "react-native";

import { ACCOUNT } from "../../text/account";
import { PHOTOS } from "../../text/photos";
import Avatar from "../people/Avatar";
import UploadOverlay from "../photos/UploadOverlay";
import { usePhotoSource } from "../photos/usePhotoSource";
import Button from "../ui/Button";
import Field from "../ui/Field";
import IconButton from "../ui/IconButton";
import { HStack } from "../ui/Stacks";

const SIZE = 80;

/** The one photo of a `usePhotos`, as a profile's. */
export default function AvatarField({ photo, displayName }) {
  const source = usePhotoSource(photo);
  const [tile] = photo.tiles;
  const action = tile?.problem
    ? { icon: "refresh", label: PHOTOS.retry, onPress: () => photo.retry(tile.key) }
    : {
        icon: "camera-outline",
        label: tile ? ACCOUNT.form.changePhoto : ACCOUNT.form.addPhoto,
        onPress: source.choose,
      };

  return (
    <Field label={ACCOUNT.form.photo} isOptional error={photo.problem}>
      <HStack wraps gap={12}>
        <View style={styles.disc}>
          <Avatar person={{ displayName }} uri={tile?.uri} size={SIZE} />
          {tile && <UploadOverlay tile={tile} />}
        </View>
        <Button isSmall kind="soft" isBusy={photo.preparing > 0} {...action} />
        {tile && (
          <IconButton
            kind="bare"
            tone="danger"
            icon="trash-outline"
            label={PHOTOS.remove}
            onPress={() => photo.remove(tile.key)}
          />
        )}
      </HStack>
      {source.sheet}
    </Field>
  );
}

const styles = StyleSheet.create({ disc: { borderRadius: SIZE / 2, overflow: "hidden" } });
