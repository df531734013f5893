import { DRAFT_LIMITS } from "@tarim-agi/rules/limits";

import { createRetries, isTemporary } from "./retries.js";
import { createUploadQueue } from "./uploadQueue.js";

const workIn = ({ content, photos }) => JSON.stringify([content, photos.map(({ key }) => key)]);

/** Thrown by `publish` when the user should look again first. `code` is "draft_changed" or "draft_published". */
const interruption = (code) => Object.assign(new Error(code), { code });

/**
 * Keeps a device's drafts in step with the account. It knows no React and no device, so that a test can run several.
 * - `drafts`: a `createDraftStore`
 * - `account`: `{ list, save, discard }`, the routes of `/me/drafts`
 * - `upload`: as `createUploadQueue` takes it
 * - `session()`: `{ ownerId, canSync }`
 * - `wait(milliseconds)`: resolves after that time
 * - `writer`: a name that no other device, tab or run of the app has
 * - `device`: "phone" or "computer"
 */
export function createDraftEngine({ drafts, account, upload, session, wait, writer, device }) {
  const openEditors = new Set();
  const isOpen = (id) => [...openEditors].some((editor) => editor.id === id);
  const ownDrafts = () => drafts.allOf(session().ownerId);
  let count = 0;

  // Calls to the account take turns, so each sees the outcome of the one before.
  let turn = Promise.resolve();
  function inTurn(work) {
    const outcome = turn.then(work);
    turn = outcome.catch(() => {});
    return outcome;
  }

  const retryLater = createRetries(() => sync().then(uploads.run), wait);
  function noteFailure(error) {
    // A device that has gone offline syncs when it is back.
    if (isTemporary(error) && session().canSync) retryLater();
  }

  const uploads = createUploadQueue({
    upload,
    onFailed: noteFailure,
    waitingKeys: () =>
      ownDrafts()
        .flatMap(({ photos, isDiscarded }) => (isDiscarded ? [] : photos))
        .flatMap(({ key, url }) => (url ? [] : key)),
    async onUploaded(key, url) {
      const writes = ownDrafts()
        .filter(({ photos }) => photos.some((photo) => photo.key === key))
        .map((draft) => {
          const photos = draft.photos.map((photo) => (photo.key === key ? { key, url } : photo));
          return drafts.put({ ...draft, photos, isSynced: false });
        });
      await Promise.all(writes);
      send();
    },
  });

  function change(draft, work) {
    const others = draft.changes.filter((made) => made.writer !== writer);
    return drafts.put({
      ...draft,
      ...work,
      changes: [...others, { writer, count: (count += 1) }].slice(-DRAFT_LIMITS.writers),
      updatedAt: new Date().toISOString(),
      isSynced: false,
      isFromHere: true,
      isDiscarded: false,
    });
  }

  /** The account's draft as this device keeps it. A photo that the server has lost waits for another upload. */
  function fromAccount({ photoSlots, missingPhotos, ...stored }, local) {
    const photos = photoSlots.map(({ key, url }) => ({ key, url: missingPhotos.includes(url) ? null : url }));
    const draft = { ...stored, ownerId: local.ownerId, photos, changes: [], isSynced: true };
    const isSame = Boolean(local.content) && workIn(draft) === workIn(local);
    return {
      ...draft,
      publishedId: stored.publishedId ?? local.publishedId,
      isFromHere: isSame && local.isFromHere,
      // Discarding is about the words that this device had.
      isDiscarded: isSame && local.isDiscarded,
    };
  }

  /** Saves a draft to the account, and returns the id that it has afterwards. */
  async function push(id) {
    const sent = drafts.find(id);
    const { kind, content, photos: photoSlots, revision, changes } = sent;
    let stored;
    try {
      stored = await account.save(id, { kind, content, photoSlots, revision, changes, device });
    } catch (error) {
      // A draft that is too long for the account stays on the device.
      if (error.code === "invalid") return id;
      if (!["draft_closed", "draft_limit"].includes(error.code)) throw error;
      // Signed out or changed meanwhile: the refusal is about another version.
      if (drafts.find(id) !== sent) return id;
      if (error.code === "draft_limit") await drafts.put({ ...sent, isOverLimit: true });
      else await (isOpen(id) ? drafts.put({ ...sent, changes: [], isSynced: true }) : drafts.drop(id));
      return id;
    }

    const latest = drafts.find(id);
    if (!latest) return id;
    for (const editor of openEditors) if (editor.id === id) editor.id = stored.id;
    if (latest === sent) await drafts.put(fromAccount(stored, sent), id);
    else if (stored.id !== id) {
      const { publishedId = latest.publishedId } = stored;
      await drafts.put({ ...latest, id: stored.id, revision: 0, publishedId }, id);
    }
    return stored.id;
  }

  /** A draft that another device has carried on with stays on the account, and comes back with the next pull. */
  async function pushDiscard(id) {
    // A save whose response was lost has left `revision` behind.
    const draft = drafts.find(drafts.find(id).changes.length > 0 ? await push(id) : id);
    if (!draft?.isDiscarded) return;
    await drafts.put({ ...draft, isSynced: false });
    await account.discard(draft.id, draft.revision).catch((error) => {
      if (error.code !== "draft_changed") throw error;
    });
    if (drafts.find(draft.id)?.isDiscarded) await drafts.drop(draft.id);
  }

  async function pushAll() {
    // Discarded drafts go first, to make room on a full account.
    const all = ownDrafts().sort((a, b) => Boolean(b.isDiscarded) - Boolean(a.isDiscarded));
    for (const { id } of all) {
      const { isDiscarded, isSynced = true } = drafts.find(id) ?? {};
      if (!isDiscarded && isSynced) continue;
      await (isDiscarded ? pushDiscard : push)(id).catch((error) => {
        // One refused draft holds up no other. Without a response, the account may hold a copy that a pull would double.
        if (isTemporary(error) || error.status >= 500) throw error;
      });
    }
  }

  async function pull(ownerId) {
    const listed = await account.list();
    for (const stored of listed) {
      // A sign-out may come between any two writes.
      if (session().ownerId !== ownerId) return;
      const local = drafts.find(stored.id) ?? { ownerId, isSynced: true };
      const draft = fromAccount(stored, local);
      if (local.isSynced && JSON.stringify(draft) !== JSON.stringify(local)) await drafts.put(draft);
    }
    for (const { id } of drafts.allOf(ownerId)) {
      const isGone = drafts.find(id)?.isSynced && !listed.some((stored) => stored.id === id);
      if (isGone && !isOpen(id)) await drafts.drop(id);
    }
  }

  /** A run that fails leaves its drafts unsynced for the next, and never rejects. */
  const whenPossible = (work) => inTurn(() => session().canSync && work()).catch(noteFailure);

  /** Sends this device's changes to the account. */
  const send = () => whenPossible(pushAll);

  /** Sends, takes in the account's drafts, and starts the uploads that wait. */
  async function sync() {
    await whenPossible(async () => {
      await drafts.gather();
      await pushAll();
      await pull(session().ownerId);
    });
    uploads.retry();
  }

  /** Sends what any tab has left unsent, before a sign-out. Returns whether the account now has it all. */
  async function sendEverything() {
    await drafts.gather();
    await send();
    const waitsHere = ({ key, url }) => !url && !uploads.store.getState()[key]?.isElsewhere;
    return ownDrafts().every(
      (draft) => draft.isDiscarded || (draft.isSynced && !draft.photos.some(waitsHere)),
    );
  }

  async function discard(id) {
    const draft = drafts.find(id);
    if (draft) await drafts.put({ ...draft, isDiscarded: true, isSynced: false });
    return send();
  }

  /** Saves first, so that the draft that the server ends is the one that was published. */
  async function publish(editor, shown, create) {
    function reviewed() {
      const draft = drafts.find(editor.id);
      if (draft?.publishedId !== shown.publishedId) throw interruption("draft_published");
      if (!draft || workIn(draft) !== workIn(shown)) throw interruption("draft_changed");
      return draft;
    }

    if (!reviewed().isSynced) await push(editor.id);
    const { id, revision } = reviewed();
    try {
      const post = await create({ id, draftRevision: revision });
      // What was typed while it was on its way becomes a new draft with the next save.
      if (drafts.find(id) && workIn(drafts.find(id)) === workIn(shown)) await drafts.drop(id);
      return post;
    } catch (error) {
      // If the draft's post has been deleted since, a save moves its words to a new id.
      if (error.status === 404 && drafts.find(id)) await change(drafts.find(id), {});
      if ([404, 409].includes(error.status) && drafts.find(id)) await push(id).then(reviewed);
      throw error;
    }
  }

  /**
   * An editor's handle on the draft `id`, which is made from `blank` at the first `edit`. Between `open`
   * and `close`, the handle's `id` follows the draft if the account moves it to another.
   */
  function editorOf(id, blank) {
    const current = () => drafts.find(editor.id) ?? { ...blank, id: editor.id, revision: 0, changes: [] };
    const editor = {
      id,
      open: () => openEditors.add(editor),
      close: () => openEditors.delete(editor),
      /** `update(draft)` returns its new `content` or `photos`. */
      async edit(update) {
        await change(current(), update(current()));
        uploads.run();
      },
      /** `create({ id, draftRevision })` posts it. Sent any number of times, it makes one post. */
      publish(create) {
        if (!drafts.find(editor.id)) change(current(), {});
        const shown = current();
        return inTurn(() => publish(editor, shown, create));
      },
    };
    return editor;
  }

  return { editorOf, send, sendEverything, sync, discard, uploads };
}
