import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";

import { writeToDevice } from "./storage";

// One entry for each draft, so that two browser tabs never overwrite each other's.
const PREFIX = "draft:";

/**
 * The drafts on this device, by id: `{ id, ownerId, kind, content, photos, revision, updatedAt,
 * isSynced, isDiscarded, isOverLimit }`. A photo is `{ key, url }`, and its url is null until it is uploaded.
 * `lastFork` tells an open editor that its draft has moved to a new id.
 */
export const useDraftStore = create(() => ({ drafts: {}, isDeviceFull: false, lastFork: null }));

export const draftWithId = (id) => useDraftStore.getState().drafts[id];

export const draftsOf = (ownerId) =>
  Object.values(useDraftStore.getState().drafts).filter((draft) => draft.ownerId === ownerId);

const storedKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

async function storedDrafts() {
  const drafts = (await AsyncStorage.multiGet(await storedKeys())).map(([, json]) => JSON.parse(json));
  return Object.fromEntries(drafts.map((draft) => [draft.id, draft]));
}

export const loadDrafts = async () => useDraftStore.setState({ drafts: await storedDrafts() });

/** Takes in what other tabs have written, except over changes of this tab's that are still unsent. */
export async function gatherDrafts() {
  const stored = await storedDrafts();
  useDraftStore.setState(({ drafts }) => {
    const unsent = Object.entries(drafts).filter(([, draft]) => !draft.isSynced);
    return { drafts: { ...stored, ...Object.fromEntries(unsent) } };
  });
}

export async function putDraft(draft) {
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draft.id]: draft } }));
  useDraftStore.setState({ isDeviceFull: !(await writeToDevice(PREFIX + draft.id, JSON.stringify(draft))) });
}

export async function dropDraft(id) {
  useDraftStore.setState(({ drafts: { [id]: _dropped, ...drafts } }) => ({ drafts }));
  await AsyncStorage.removeItem(PREFIX + id);
}

export async function wipeDrafts() {
  useDraftStore.setState({ drafts: {} });
  await AsyncStorage.multiRemove(await storedKeys());
}
