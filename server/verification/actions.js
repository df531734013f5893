import { randomUUID } from "node:crypto";

import { canOfferServices } from "@tarim-agi/rules/permissions";
import { fold } from "@tarim-agi/rules/text";

import { breaksRule, forbidden, invalid, notFound } from "#server/platform/errors.js";
import { idTaken } from "#server/platform/idempotency.js";
import { mapPage } from "#server/platform/paging.js";
import { atomically } from "#server/platform/transactions.js";
import { lockAuthor } from "#server/profiles/posting.js";
import { lockProfile, updateProfile } from "#server/profiles/queries.js";
import { uploadAt } from "#server/uploads/addresses.js";
import { findUpload } from "#server/uploads/queries.js";
import { setUploadReferences } from "#server/uploads/references.js";
import { eraseUpload } from "#server/uploads/removal.js";

import {
  findPageOfRequestsOf,
  findPendingRequestOf,
  findRequest,
  insertRequest,
  updateRequest,
} from "./queries.js";
import { toRequest } from "./records.js";

export const requestNotFound = () => notFound("Başvuru bulunamadı.");
export const alreadyDecided = () => breaksRule("already_decided", "Bu başvuru artık beklemede değil.");

/** The change of a profile's `verification`. A badge stays while its holder applies for another profession. */
export const unlessVerified = (profile, verification) => ({
  verification: profile.verification === "verified" ? "verified" : verification,
});

async function requireApplicant(db, profile, { profession }) {
  if (!canOfferServices(profile))
    throw forbidden("experts_only", "Doğrulamaya yalnızca uzmanlar başvurabilir.");
  if (await findPendingRequestOf(db, profile.id))
    throw breaksRule("request_pending", "Başvurunuz inceleniyor.");
  if (profile.verification === "verified" && fold(profile.verifiedProfession) === fold(profession))
    throw breaksRule("already_verified", "Bu meslek için rozetiniz zaten var.");
}

/** Returns the document's upload. */
async function holdDocument(context, { id, profileId, documentUrl }) {
  const missing = await setUploadReferences(context, {
    holderId: `verification:${id}`,
    ownerId: profileId,
    urls: [documentUrl],
    purpose: "document",
  });
  if (missing.length > 0) throw invalid({ documentUrl: "Belge bulunamadı. Yeniden yükleyin." });
  return findUpload(context.db, uploadAt(documentUrl).id);
}

/** Files a request. Sent again under the same id, it returns the first one and `isNew` is false. */
export function requestVerification(context, caller, { id = randomUUID(), ...content }) {
  return atomically(context, async (context) => {
    const { db } = context;
    const applicant = await lockAuthor(db, caller.id);
    const earlier = await findRequest(db, id);
    if (earlier && earlier.profileId !== applicant.id) throw idTaken();
    const isNew = !earlier;
    if (isNew) {
      await requireApplicant(db, applicant, content);
      const request = {
        id,
        profileId: applicant.id,
        displayName: applicant.displayName,
        status: "pending",
        createdAt: context.now(),
        ...content,
      };
      const { pageCount } = await holdDocument(context, request);
      await insertRequest(db, { ...request, pageCount });
      await updateProfile(db, applicant.id, unlessVerified(applicant, "pending"));
    }
    return { record: toRequest(await findRequest(db, id)), isNew };
  });
}

/**
 * Ends a pending request with an `outcome`, brings the `profile` changes that go with it, and
 * erases the document and its number. Call it under the applicant's lock.
 */
export async function closeRequest(context, request, { outcome, profile }) {
  await eraseUpload(context, uploadAt(request.documentUrl).id);
  await updateProfile(context.db, request.profileId, profile);
  return toRequest(
    await updateRequest(context.db, request.id, { ...outcome, documentUrl: null, registryNumber: null }),
  );
}

const cancel = (context, request, applicant) =>
  closeRequest(context, request, {
    outcome: { status: "cancelled" },
    profile: unlessVerified(applicant, "none"),
  });

/** Cancels a profile's pending request, if it has one. */
export function cancelPendingRequest(context, profileId) {
  return atomically(context, async (context) => {
    const applicant = await lockProfile(context.db, profileId);
    const request = await findPendingRequestOf(context.db, profileId);
    if (request) await cancel(context, request, applicant);
  });
}

export function cancelOwnRequest(context, caller, id) {
  return atomically(context, async (context) => {
    const applicant = await lockProfile(context.db, caller.id);
    const request = await findRequest(context.db, id);
    if (request?.profileId !== caller.id) throw requestNotFound();
    if (request.status === "pending") await cancel(context, request, applicant);
    else if (request.status !== "cancelled") throw alreadyDecided();
  });
}

export async function listOwnRequests({ db }, caller, { page }) {
  return mapPage(await findPageOfRequestsOf(db, caller.id, page), toRequest);
}
