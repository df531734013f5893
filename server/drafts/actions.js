import { createHash } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import { DRAFT_LIMITS } from "@tarim-agi/rules/limits";

import { breaksRule } from "#server/platform/errors.js";
import { mapPage } from "#server/platform/paging.js";
import { atomically } from "#server/platform/transactions.js";
import { lockProfile } from "#server/profiles/queries.js";
import { holdUploads, releaseUploads } from "#server/uploads/holding.js";

import { countDrafts, deleteDraft, findDraft, findPageOfDrafts, upsertDraft } from "./queries.js";
import { toDraft } from "./records.js";

// A post takes over its draft's id, so the draft holds its photos under another name.
const holderOf = (ownerId, id) => `draft:${ownerId}:${id}`;

const workIn = ({ kind, content, photos }) => ({ kind, content, photos });

/** A uuid that follows from what was sent, so that a repeated request meets its own copy. */
function idOfCopy(id, draft) {
  const digest = createHash("sha256")
    .update(JSON.stringify([id, workIn(draft)]))
    .digest("hex");
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

async function requireRoom(db, ownerId) {
  if ((await countDrafts(db, ownerId)) >= DRAFT_LIMITS.perAccount) {
    throw breaksRule(
      "draft_limit",
      `Hesabınızda en çok ${DRAFT_LIMITS.perAccount} taslak saklanabilir. Önce birini silin.`,
    );
  }
}

async function storeDraft(context, ownerId, id, sent) {
  const row = await findDraft(context.db, ownerId, id);
  const stored = row && toDraft(row);
  if (!stored) await requireRoom(context.db, ownerId);
  else if (isDeepStrictEqual(workIn(stored), workIn(sent))) return stored;
  else if (stored.revision !== sent.revision)
    return storeDraft(context, ownerId, idOfCopy(id, sent), { ...sent, revision: 0 });

  const missing = await holdUploads(context, { holderId: holderOf(ownerId, id), ownerId, urls: sent.photos });
  const draft = {
    ownerId,
    id,
    kind: sent.kind,
    content: JSON.stringify(sent.content),
    photos: JSON.stringify(sent.photos),
    missingPhotos: JSON.stringify(missing),
    revision: sent.revision + 1,
    updatedAt: context.now(),
  };
  await upsertDraft(context.db, draft);
  return toDraft(draft);
}

/** Saves a draft. If another device has changed it meanwhile, the answer is a copy with a new id. */
export function saveDraft(context, caller, id, sent) {
  return atomically(context, async (context) => {
    await lockProfile(context.db, caller.id);
    return storeDraft(context, caller.id, id, sent);
  });
}

export function discardDraft(context, caller, id) {
  return atomically(context, async (context) => {
    await lockProfile(context.db, caller.id);
    await deleteDraft(context.db, caller.id, id);
    await releaseUploads(context, holderOf(caller.id, id));
  });
}

export async function listDrafts({ db }, caller, { page }) {
  return mapPage(await findPageOfDrafts(db, caller.id, page), toDraft);
}
