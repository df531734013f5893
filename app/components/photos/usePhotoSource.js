import { useState } from "react";

import MenuSheet from "#/components/ui/MenuSheet";
import { HAS_CAMERA_CHOICE } from "#/device/photoPicker";
import { PHOTOS } from "#/text/photos";

/** `choose()` adds to a `usePhotos`, on phones by way of `sheet`, which offers the camera or the gallery. */
export function usePhotoSource({ add }) {
  const [isAsking, setIsAsking] = useState(false);
  const rows = [
    { icon: "camera-outline", label: PHOTOS.camera, onPress: () => add("camera") },
    { icon: "images-outline", label: PHOTOS.library, onPress: () => add("library") },
  ];

  return {
    choose: HAS_CAMERA_CHOICE ? () => setIsAsking(true) : () => add("library"),
    sheet: isAsking && <MenuSheet title={PHOTOS.addLabel} rows={rows} onClose={() => setIsAsking(false)} />,
  };
}
