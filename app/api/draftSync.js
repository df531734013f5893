import { isOnline } from "#/stores/connection";
import { draftsOf, draftWithId, dropDraft, putDraft, useDraftStore } from "#/stores/drafts";
import { isLeaving, useSession } from "#/stores/session";

import { allPages, api, path } from "./client";

/** Drafts in an open editor. Replacing one from the account would let the editor overwrite it unseen. */
export const openDraftIds = new Set();

/** The stored photos, with this device's own files where it has them. One that has gone is retried. */
function mergePhotos({ photos, missingPhotos }, localPhotos = []) {
  return photos.map((url) => ({
    key: localPhotos.find((photo) => photo.url === url)?.key ?? url.split("/").at(-1),
    url: missingPhotos.includes(url) ? null : url,
  }));
}

async function push(draft) {
  const { id, kind, content, revision } = draft;
  if (draft.isDiscarded) return api.delete(path`/me/drafts/${id}`).then(() => dropDraft(id));

  const photos = draft.photos.map(({ url }) => url).filter(Boolean);
  const stored = await api.put(path`/me/drafts/${id}`, { kind, content, photos, revision });
  const latest = draftWithId(id);
  if (!latest) return undefined;

  // Another device changed it too, so the account keeps this version under a new id.
  if (stored.id !== id) {
    dropDraft(id);
    useDraftStore.setState({ lastFork: { from: id, to: stored.id } });
  }
  return putDraft({
    ...latest,
    id: stored.id,
    revision: stored.revision,
    isSynced: latest === draft,
    isOverLimit: false,
  });
}

function noteRefusal(id, error) {
  const draft = draftWithId(id);
  return draft && error.code === "draft_limit" ? putDraft({ ...draft, isOverLimit: true }) : undefined;
}

async function pull(ownerId) {
  const stored = await allPages("/me/drafts");
  const mayReplace = (local) => local.isSynced && !openDraftIds.has(local.id);

  for (const { missingPhotos, ...draft } of stored) {
    // A sign-out may come between any two writes.
    if (useSession.getState().profile?.id !== ownerId) return;
    const local = draftWithId(draft.id);
    if (local && !mayReplace(local)) continue;
    // A photo that is still waiting for its upload exists only here.
    const waiting = local?.photos.filter(({ url }) => !url) ?? [];
    const uploaded = mergePhotos({ ...draft, missingPhotos }, local?.photos).filter(
      ({ key }) => !waiting.some((photo) => photo.key === key),
    );
    await putDraft({ ...draft, ownerId, photos: [...uploaded, ...waiting], isSynced: true });
  }
  for (const local of draftsOf(ownerId).filter(mayReplace)) {
    if (!stored.some(({ id }) => id === local.id)) await dropDraft(local.id);
  }
}

let turn = Promise.resolve();

/**
 * Sends this device's changes to the account and, unless `sendOnly`, takes the account's drafts.
 * Runs take turns. One that fails leaves its drafts marked unsynced for the next, and never rejects.
 */
export function syncDrafts({ sendOnly = false } = {}) {
  turn = turn.then(async () => {
    const { token, profile } = useSession.getState();
    if (!token || isLeaving() || !isOnline()) return;
    // Discarded drafts go first, to make room on a full account.
    const drafts = draftsOf(profile.id).sort((a, b) => Boolean(b.isDiscarded) - Boolean(a.isDiscarded));
    for (const { id } of drafts) {
      const draft = draftWithId(id);
      if (draft && !draft.isSynced) await push(draft).catch((error) => noteRefusal(id, error));
    }
    if (!sendOnly) await pull(profile.id).catch(() => {});
  });
  return turn;
}
