import { useRoute } from "@react-navigation/native";
import { PHOTO_LIMITS } from "@tarim-agi/rules/limits";
import { thumbUrlOf } from "@tarim-agi/rules/photos";
import { useEffect, useRef, useState } from "react";
import { Linking, Platform } from "react-native";
import { v4 as uuid } from "uuid";

import { keepPhoto, openPhoto } from "#/device/photoFiles";
import { pickPictures, recoverPictures } from "#/device/photoPicker";
import { fileAddress } from "#/device/serverAddress";
import { toast } from "#/stores/messages";
import { usePreferences } from "#/stores/preferences";
import { PHOTOS } from "#/text/photos";

import { useUploads } from "./useUploads";

/** Photos that are on the server already, as an editor starts from them. */
export const uploadedPhotos = (urls) =>
  urls.filter(Boolean).map((url) => ({ key: url.split("/").at(-1), url }));

/** Where each photo can be shown from: this device's file if there is one, else the server. */
function usePreviews(photos) {
  const [local, setLocal] = useState({});
  const keys = photos.map(({ key }) => key).join();

  useEffect(() => {
    for (const key of keys.split(",").filter(Boolean)) {
      openPhoto(key).then((file) => file && setLocal((all) => ({ ...all, [key]: file.uri })));
    }
  }, [keys]);

  return ({ key, url }) => local[key] ?? (url && fileAddress(thumbUrlOf(url)));
}

/**
 * The photos of an editor, from picking to their URLs. With a `max` of 1 a new photo replaces the
 * old. `photos` is what a draft keeps, `tiles` what `PhotoWell` shows, and `urls` what is published.
 */
export function usePhotos({ initial = [], max, purpose = "photo" }) {
  const route = useRoute();
  const [photos, setPhotos] = useState(initial);
  const [preparing, setPreparing] = useState(0);
  const previewOf = usePreviews(photos);
  const { states, retry } = useUploads(photos, purpose, (key, url) =>
    setPhotos((all) => all.map((photo) => (photo.key === key ? { key, url } : photo))),
  );
  const room = max === 1 ? 1 : max - photos.length - preparing;

  async function take(pictures) {
    if (pictures.length > room) toast(PHOTOS.tooMany(max), { isProblem: true });
    const taken = pictures.slice(0, room);
    setPreparing((count) => count + taken.length);

    for (const picture of taken) {
      const photo = { key: `${uuid()}.jpg`, url: null };
      await keepPhoto(
        photo.key,
        picture,
        purpose === "document" ? PHOTO_LIMITS.documentSide : PHOTO_LIMITS.longSide,
      ).then(
        () => setPhotos((all) => [...all, photo].slice(-max)),
        () => toast(PHOTOS.unreadable(picture.fileName), { isProblem: true }),
      );
      setPreparing((count) => count - 1);
    }
  }

  /** `source` is "camera" or "library". */
  async function add(source, paramsOnReturn) {
    if (Platform.OS === "android")
      usePreferences.setState({
        interruptedRoute: { name: route.name, params: { ...route.params, ...paramsOnReturn } },
      });
    try {
      const pictures = await pickPictures(source, room);
      if (pictures) take(pictures);
      else
        toast(PHOTOS.cameraDenied, {
          isProblem: true,
          action: { label: PHOTOS.openSettings, onPress: () => Linking.openSettings() },
        });
    } catch {
      toast(PHOTOS.unreadable(), { isProblem: true });
    }
    usePreferences.setState({ interruptedRoute: null });
  }

  const takeRecovered = useRef(take).current;
  useEffect(() => {
    recoverPictures().then(takeRecovered);
  }, [takeRecovered]);

  const tiles = photos.map((photo) => ({
    ...photo,
    ...(!photo.url && states[photo.key]),
    uri: previewOf(photo),
  }));

  return {
    photos,
    tiles,
    max,
    preparing,
    canAdd: room > 0,
    urls: photos.map(({ url }) => url).filter(Boolean),
    isSettled: preparing === 0 && photos.every(({ url }) => url),
    problem: tiles.find((tile) => tile.problem)?.problem,
    add,
    retry,
    remove: (key) => setPhotos((all) => all.filter((photo) => photo.key !== key)),
    moveTo: (key, index) =>
      setPhotos((all) => {
        const others = all.filter((photo) => photo.key !== key);
        return [...others.slice(0, index), all.find((photo) => photo.key === key), ...others.slice(index)];
      }),
  };
}
