import Button from "#/components/ui/Button";
import IconButton from "#/components/ui/IconButton";
import { PHOTOS } from "#/text/photos";

/** For the one photo of a `usePhotos`, as children of a row: choose another or retry, and remove. */
export default function PhotoButtons({ photo, chooseLabel, onChoose, style }) {
  const [tile] = photo.tiles;
  const action = tile?.problem
    ? { icon: "refresh", label: PHOTOS.retry, onPress: () => photo.retry(tile.key) }
    : { icon: "camera-outline", label: chooseLabel, onPress: onChoose };

  return (
    <>
      <Button isSmall kind="soft" isBusy={photo.preparing > 0} style={style} {...action} />
      {tile && (
        <IconButton
          kind="bare"
          tone="danger"
          icon="trash-outline"
          label={PHOTOS.remove}
          onPress={() => photo.remove(tile.key)}
        />
      )}
    </>
  );
}
