import { useRoute } from "@react-navigation/native";
import { PHOTO_LIMITS } from "@tarim-agi/rules/limits";
import { thumbUrlOf } from "@tarim-agi/rules/photos";
import { useEffect, useRef, useState } from "react";
import { Linking, Platform } from "react-native";
import { v4 as uuid } from "uuid";
import { createStore, useStore } from "zustand";

import { draftEngine } from "#/api/draftSync";
import { createUploadQueue } from "#/api/uploadQueue";
import { uploadPhoto } from "#/api/uploads";
import { discardPicture, keepPhoto, openPhoto } from "#/device/photoFiles";
import { pickPictures, recoverPictures } from "#/device/photoPicker";
import { fileAddress } from "#/device/serverAddress";
import { useIsOnline } from "#/stores/connection";
import { toast } from "#/stores/messages";
import { usePreferences } from "#/stores/preferences";
import { useSession } from "#/stores/session";
import { PHOTOS } from "#/text/photos";

const ELSEWHERE_POLL_MS = 10_000;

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
 * old. `tiles` is what `PhotoWell` shows, and `urls` what is saved.
 */
function usePhotoList({ photos, setPhotos, uploads, max, purpose }) {
  const route = useRoute();
  const [preparing, setPreparing] = useState(0);
  const previewOf = usePreviews(photos);
  const states = useStore(uploads.store);
  const room = max === 1 ? 1 : max - photos.length - preparing;

  async function take(pictures) {
    if (pictures.length > room) toast(PHOTOS.tooMany(max), { isProblem: true });
    const taken = pictures.slice(0, room);
    pictures.slice(room).forEach(discardPicture);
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
    tiles,
    max,
    preparing,
    canAdd: room > 0,
    urls: photos.map(({ url }) => url).filter(Boolean),
    isSettled: preparing === 0 && photos.every(({ url }) => url),
    problem: tiles.find((tile) => tile.problem)?.problem,
    elsewhere: tiles.filter((tile) => tile.isElsewhere).length,
    add,
    retry: (key) => uploads.retry([key]),
    remove: (key) => setPhotos((all) => all.filter((photo) => photo.key !== key)),
    moveTo: (key, index) =>
      setPhotos((all) => {
        const others = all.filter((photo) => photo.key !== key);
        return [...others.slice(0, index), all.find((photo) => photo.key === key), ...others.slice(index)];
      }),
  };
}

/** The photos of a `useDraft`. They belong to the draft, and upload whether or not it is open. */
export function useDraftPhotos(draft, max) {
  const list = usePhotoList({
    photos: draft.photos,
    setPhotos: (update) => draft.edit(({ photos }) => ({ photos: update(photos) })),
    uploads: draftEngine.uploads,
    max,
  });

  const awaitsOtherDevice = list.elsewhere > 0;
  useEffect(() => {
    if (!awaitsOtherDevice) return undefined;
    const timer = setInterval(draftEngine.sync, ELSEWHERE_POLL_MS);
    return () => clearInterval(timer);
  }, [awaitsOtherDevice]);
  return list;
}

function createFormPhotos(initial, purpose) {
  const store = createStore(() => initial);
  function setPhotos(update) {
    store.setState(update, true);
    uploads.run();
  }
  const uploads = createUploadQueue({
    waitingKeys: () => store.getState().flatMap(({ key, url }) => (url ? [] : key)),
    upload: (key, onProgress) => uploadPhoto(key, onProgress, purpose),
    onUploaded: (key, url) =>
      setPhotos((all) => all.map((photo) => (photo.key === key ? { key, url } : photo))),
  });
  return { store, setPhotos, uploads };
}

/** The photos of a form that has no draft. */
export function usePhotos({ initial = [], max, purpose }) {
  const [{ store, setPhotos, uploads }] = useState(() => createFormPhotos(initial, purpose));

  // Failed uploads start again by themselves when the signal, or the sign-in, is back.
  const canSend = [useIsOnline(), useSession((session) => session.token)].every(Boolean);
  useEffect(() => {
    if (canSend) uploads.retry();
  }, [canSend, uploads]);

  return usePhotoList({ photos: useStore(store), setPhotos, uploads, max, purpose });
}
