import { createHash } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import { DRAFT_LIMITS } from "@tarim-agi/rules/limits";
import { slotsOf } from "@tarim-agi/rules/photos";

import { breaksRule, Refusal } from "#server/platform/errors.js";
import { mapPage } from "#server/platform/paging.js";
import { atomically } from "#server/platform/transactions.js";
import { lockProfile } from "#server/profiles/queries.js";
import { removeUploadReferences, setUploadReferences } from "#server/uploads/references.js";

import { continues, isAlreadySaved, mergeChanges } from "./history.js";
import {
  countDrafts,
  findDraft,
  findPageOfDrafts,
  isPostId,
  pruneClosedDrafts,
  upsertDraft,
} from "./queries.js";
import { toDraft, toDraftColumns } from "./records.js";

// A post takes over its draft's id, so the draft refers to its photos under another id.
const holderIdOf = (ownerId, id) => `draft:${ownerId}:${id}`;

const workIn = ({ kind, content, photoSlots }) => ({ kind, content, keys: photoSlots.map(({ key }) => key) });

/** A uuid that follows from who sent what, so that a retry meets its own copy. */
function idOfCopy(id, sent) {
  const digest = createHash("sha256")
    .update(JSON.stringify([id, sent.revision, sent.changes?.[0].writer ?? workIn(sent)]))
    .digest("hex");
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

/** A copy saves words from being lost, so it may go past the limit. */
async function requireRoom(db, ownerId, { isCopy }) {
  if ((await countDrafts(db, ownerId)) >= DRAFT_LIMITS.perAccount * (isCopy ? 2 : 1)) {
    throw breaksRule(
      "draft_limit",
      `Hesabınızda en çok ${DRAFT_LIMITS.perAccount} taslak saklanabilir. Önce birini silin.`,
    );
  }
}

/** `slots`, each with the URL that the first of `sources` has for its key. */
function withUrls(slots, ...sources) {
  const uploaded = sources.flat().filter(({ url }) => url);
  return slots.map(({ key }) => ({ key, url: uploaded.find((slot) => slot.key === key)?.url ?? null }));
}

async function writeDraft(context, ownerId, draft) {
  const urls = draft.photoSlots.map(({ url }) => url).filter(Boolean);
  const missingPhotos = await setUploadReferences(context, {
    holderId: holderIdOf(ownerId, draft.id),
    ownerId,
    urls,
  });
  const row = { ownerId, ...toDraftColumns({ ...draft, missingPhotos }) };
  await upsertDraft(context.db, row);
  return toDraft(row);
}

/** A finished upload is no new revision, so it never conflicts with what another device is typing. */
function addUploads(context, ownerId, stored, sent) {
  const photoSlots = withUrls(stored.photoSlots, sent.photoSlots, stored.photoSlots);
  if (isDeepStrictEqual(photoSlots, stored.photoSlots)) return stored;
  return writeDraft(context, ownerId, { ...stored, photoSlots });
}

async function storeDraft(context, ownerId, id, sent) {
  const row = await findDraft(context.db, ownerId, id);
  const stored = row && toDraft(row);
  const isOpen = stored && !stored.isClosed;
  const storeCopy = () =>
    storeDraft(context, ownerId, idOfCopy(id, sent), { ...sent, revision: 0, isCopy: true });

  if (isAlreadySaved(sent, stored)) {
    if (isOpen) return addUploads(context, ownerId, stored, sent);
    throw new Refusal(409, "draft_closed", "Bu taslak yayınlanmış veya silinmiş.");
  }
  if (!isOpen) {
    if (await isPostId(context.db, id)) return { ...(await storeCopy()), publishedId: id };
    await requireRoom(context.db, ownerId, sent);
  } else if (!continues(sent, stored)) {
    return isDeepStrictEqual(workIn(stored), workIn(sent))
      ? addUploads(context, ownerId, stored, sent)
      : storeCopy();
  }

  return writeDraft(context, ownerId, {
    ...sent,
    id,
    photoSlots: withUrls(sent.photoSlots, sent.photoSlots, stored?.photoSlots ?? []),
    changes: mergeChanges(stored, sent),
    revision: Math.max(sent.revision, stored?.revision ?? 0) + 1,
    updatedAt: context.now(),
  });
}

/** Saves a draft. If another device has changed or published it meanwhile, returns a copy with a new id. */
export function saveDraft(context, caller, id, { photos, photoSlots = slotsOf(photos), ...sent }) {
  return atomically(context, async (context) => {
    await lockProfile(context.db, caller.id);
    return storeDraft(context, caller.id, id, { ...sent, photoSlots });
  });
}

/**
 * Ends a draft, unless it has moved on from `revision`. Its row stays without the content, to tell a
 * late save from new words. Call it under the owner's lock.
 */
export async function closeDraft(context, ownerId, id, revision) {
  const row = await findDraft(context.db, ownerId, id);
  if (!row || row.isClosed) return;
  if (revision !== undefined && revision !== row.revision)
    throw new Refusal(409, "draft_changed", "Bu taslak başka bir cihazda değiştirilmiş.");

  const emptied = { content: {}, photoSlots: [], missingPhotos: [], device: null, updatedAt: context.now() };
  await upsertDraft(context.db, {
    ownerId,
    ...toDraftColumns({ ...toDraft(row), ...emptied, isClosed: true }),
  });
  await removeUploadReferences(context, holderIdOf(ownerId, id));
  await pruneClosedDrafts(context.db, ownerId, DRAFT_LIMITS.perAccount);
}

export function discardDraft(context, caller, id, { revision }) {
  return atomically(context, async (context) => {
    await lockProfile(context.db, caller.id);
    await closeDraft(context, caller.id, id, revision);
  });
}

export async function listDrafts({ db }, caller, { page }) {
  return mapPage(await findPageOfDrafts(db, caller.id, page), toDraft);
}
