import { createStore } from "zustand/vanilla";

// One entry for each draft, so that two browser tabs never overwrite each other's.
const PREFIX = "draft:";

/** Release 0.1.0 did not number changes, and told the account nothing of waiting photos. */
function upgrade(draft) {
  if (draft.changes) return draft;
  const isSynced = draft.isSynced && draft.photos.every(({ url }) => url);
  const changes = isSynced || draft.isDiscarded ? [] : [{ writer: draft.updatedAt, count: 1 }];
  return { ...draft, isSynced, changes, isFromHere: !isSynced };
}

/**
 * The drafts on this device, by id. `storage` is an AsyncStorage, and `write` returns whether a value fitted.
 *
 * A draft is `{ id, ownerId, kind, content, photos, updatedAt, device }`, and:
 * - `revision`: the account's revision that it was made from
 * - `changes`: what was done here since, as `{ writer, count }`
 * - `publishedId`: the post, if it holds words that were typed after its draft had been published
 * - `isSynced`, `isFromHere`, `isDiscarded`, `isOverLimit`
 *
 * A photo is `{ key, url }`, and its url is null until it is uploaded.
 */
export function createDraftStore(storage, write) {
  const store = createStore(() => ({ drafts: {}, didNotFit: {} }));
  const storedKeys = async () => (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  const read = async () =>
    (await storage.multiGet(await storedKeys())).map(([, json]) => upgrade(JSON.parse(json)));
  const byId = (drafts) => Object.fromEntries(drafts.map((draft) => [draft.id, draft]));

  return {
    ...store,
    find: (id) => store.getState().drafts[id],
    allOf: (ownerId) => Object.values(store.getState().drafts).filter((draft) => draft.ownerId === ownerId),
    load: async () => store.setState({ drafts: byId(await read()) }),

    /** Takes in the unsent drafts of other tabs, except over what only this tab has. */
    async gather() {
      const unsent = (await read()).filter(({ isSynced }) => !isSynced);
      const { drafts, didNotFit } = store.getState();
      const taken = unsent.filter(({ id }) => drafts[id]?.isSynced !== false && !didNotFit[id]);
      if (taken.length > 0) store.setState({ drafts: { ...drafts, ...byId(taken) } });
    },

    /** Keeps a draft, in place of the one with `formerId`. */
    async put(draft, formerId = draft.id) {
      store.setState(({ drafts: { [formerId]: _former, ...drafts } }) => ({
        drafts: { ...drafts, [draft.id]: draft },
      }));
      const fits = await write(PREFIX + draft.id, JSON.stringify(draft));
      store.setState(({ didNotFit }) => ({ didNotFit: { ...didNotFit, [draft.id]: !fits } }));
      if (formerId !== draft.id) await storage.removeItem(PREFIX + formerId);
    },

    async drop(id) {
      store.setState(({ drafts: { [id]: _dropped, ...drafts } }) => ({ drafts }));
      await storage.removeItem(PREFIX + id);
    },

    async wipe() {
      store.setState({ drafts: {} });
      await storage.multiRemove(await storedKeys());
    },
  };
}
