import { randomUUID } from "node:crypto";

import {
  adStatus,
  edited,
  hiddenCauses,
  isListed,
  isRenewable,
  ownAdGroup,
  published,
  renewed,
  sold,
} from "@tarim-agi/rules/adLife";
import { minOrderWithin } from "@tarim-agi/rules/changes";
import { hasCause } from "@tarim-agi/rules/hiding";
import { AD_LIMITS } from "@tarim-agi/rules/limits";
import { canPublishAds } from "@tarim-agi/rules/permissions";
import { adSchema } from "@tarim-agi/rules/schemas/ad";
import { adDescriptionTokens } from "@tarim-agi/rules/search/documents";

import { announce } from "#server/notifications/announce.js";
import { rewordNotifications, withdrawNotifications } from "#server/notifications/notify.js";
import { breaksRule, forbidden, requireNoConflict, validated } from "#server/platform/errors.js";
import { groupBy } from "#server/platform/groups.js";
import { isResent } from "#server/platform/idempotency.js";
import { mapInTurns } from "#server/platform/steps.js";
import { atomically } from "#server/platform/transactions.js";
import { deleteTotals } from "#server/platform/visitQueries.js";
import { admitPost, lockAuthor, requireUnsanctioned } from "#server/profiles/posting.js";
import { lockProfile } from "#server/profiles/queries.js";
import { attachUploads, removeUploadReferences } from "#server/uploads/references.js";

import { deleteFavouritesOfAd } from "./favouriteQueries.js";
import { enqueueNewAds } from "./newAdQueries.js";
import { notePriceDrop } from "./priceDrops.js";
import { productColumns } from "./product.js";
import { countListedAds, findAd, findAdsOf, insertAds, updateAd, updateAds } from "./queries.js";
import { adNotFound, readAd } from "./reading.js";
import { toAd, toAdColumns, toEditedColumns } from "./records.js";

export function requireSeller(profile) {
  if (!canPublishAds(profile))
    throw forbidden("farmers_only", "İlan vermek için profil türünüz Çiftçi olmalı.");
  requireUnsanctioned(profile);
}

async function requireFreePlace({ db, now }, ownerId, wanted = 1) {
  if ((await countListedAds(db, ownerId, now())) + wanted > AD_LIMITS.active) {
    throw breaksRule(
      "ad_limit",
      `En çok ${AD_LIMITS.active} ilanınız yayında olabilir. Önce birine “Sattım” deyin veya birini silin.`,
    );
  }
}

const attachPhotos = (context, { id, ownerId }, { photos = [] }) =>
  attachUploads(context, { field: "photos", holderId: id, ownerId, urls: photos });

/** One notification, however many ads: for several it leads to the seller's page. */
function tellFollowers(context, ads, { id: ownerId, displayName }) {
  const about =
    ads.length === 1
      ? {
          targetType: "ad",
          targetId: ads[0].id,
          title: `${displayName} yeni bir ilan yayınladı`,
          body: ads[0].title,
        }
      : {
          targetType: "profile",
          targetId: ownerId,
          title: `${displayName} ${ads.length} yeni ilan yayınladı`,
          body: "İlanları sayfasında görebilirsiniz.",
        };
  return announce(context, {
    audience: { followersOf: ownerId },
    actorId: ownerId,
    kind: "new_ad_from_followed",
    ...about,
  });
}

/** Call it before a transaction that writes many ads. On SQLite, reading their words there holds up everyone. */
export const readAhead = (ads) => mapInTurns(ads, ({ description }) => adDescriptionTokens(description));

async function createAds(context, owner, contents) {
  requireSeller(owner);
  await requireFreePlace(context, owner.id, contents.length);

  const now = context.now();
  const ads = [];
  for (const { id = randomUUID(), ...content } of contents) {
    await admitPost(context, owner, "ad");
    const columns = { ...published(now), ...toAdColumns(content), ...productColumns(content, true) };
    ads.push({ id, ownerId: owner.id, createdAt: now, ...columns });
    if (content.photos?.length > 0) await attachPhotos(context, ads.at(-1), content);
  }
  await insertAds(context.db, ads);
  await enqueueNewAds(context.db, ads);
  await tellFollowers(context, ads, owner);
  return ads.map(({ id }) => id);
}

/** Publishes an ad. Sent again under the same id, it returns the first one and `isNew` is false. */
export function publishAd(context, caller, { id = randomUUID(), ...content }) {
  return atomically(context, async (context) => {
    const owner = await lockAuthor(context.db, caller.id);
    const isNew = !(await isResent(context.db, "ads", id, owner.id));
    if (isNew) await createAds(context, owner, [{ id, ...content }]);
    return { record: await readAd(context, caller, id), isNew };
  });
}

/** Publishes several ads in turn, all or none, and returns their ids. */
export function publishAds(context, caller, contents) {
  return atomically(context, async (context) => {
    const owner = await lockAuthor(context.db, caller.id);
    return contents.length > 0 ? createAds(context, owner, contents) : [];
  });
}

/** Runs `change` on one of the caller's ads, under their profile's lock. */
function withOwnAd(context, caller, id, change) {
  return atomically(context, async (context) => {
    const owner = await lockProfile(context.db, caller.id);
    const ad = await findAd(context.db, id);
    if (!ad || ad.state === "deleted") throw adNotFound();
    if (ad.ownerId !== caller.id) {
      throw adStatus(ad, context.now()) === "hidden"
        ? adNotFound()
        : forbidden("not_owner", "Bu ilanı yalnızca sahibi değiştirebilir.");
    }
    return change(context, ad, owner);
  });
}

async function saveAd(context, caller, id, changes) {
  await updateAd(context.db, id, changes);
  return readAd(context, caller, id);
}

/** Checks an edit of an ad's row, updates what refers to the ad, and returns the columns to save. */
async function prepareEdit(context, ad, { base, ...changes }) {
  const current = toAd(ad, context.now());
  requireNoConflict(current, changes, base);
  const minOrder = minOrderWithin(changes.quantity, current);
  const content = validated(adSchema, { ...current, minOrder, ...changes });
  if ("photos" in changes) await attachPhotos(context, ad, content);
  if (content.title !== ad.title) await rewordNotifications(context, ad.id, { body: content.title });
  return {
    ...toEditedColumns(content, ad, context.now()),
    ...productColumns(content, "productId" in changes, ad),
    ...(await notePriceDrop(context, ad, content)),
    ...edited(ad, context.now()),
  };
}

export const editAd = (context, caller, id, changes) =>
  withOwnAd(context, caller, id, async (context, ad) =>
    saveAd(context, caller, id, await prepareEdit(context, ad, changes)),
  );

/** Saves several `{ id, ...changes }`. The caller holds the owner's lock, and knows that the ads are theirs. */
export async function editAds(context, edits) {
  const updates = [];
  for (const [id, ofOneAd] of groupBy(edits, "id")) {
    const changes = Object.assign({}, ...ofOneAd);
    updates.push({ id, ...(await prepareEdit(context, await findAd(context.db, id), changes)) });
  }
  await updateAds(context.db, updates);
}

export function markAdSold(context, caller, id) {
  return withOwnAd(context, caller, id, (context, ad, owner) => {
    // Its link would show it again, as sold.
    if (hasCause(ad.hiddenBy, "type_change")) requireSeller(owner);
    return saveAd(context, caller, id, sold(ad, context.now()));
  });
}

export function renewAd(context, caller, id) {
  return withOwnAd(context, caller, id, async (context, ad, owner) => {
    const now = context.now();
    requireSeller(owner);
    if (!isRenewable(hiddenCauses(ad, now))) {
      throw breaksRule(
        "ad_moderated",
        "Bu ilan şikâyet veya moderatör kararıyla gizlendiği için yeniden yayınlanamaz.",
      );
    }
    if (!isListed(ad, now)) await requireFreePlace(context, owner.id);
    return saveAd(context, caller, id, renewed(ad, now));
  });
}

/** Renews every listed and expired ad. `left` counts the expired ones for which no place was free. */
export function renewAllAds(context, caller) {
  return atomically(context, async ({ db, now }) => {
    requireSeller(await lockProfile(db, caller.id));
    const moment = now();
    const ads = await findAdsOf(db, caller.id);
    const inGroup = (group) => ads.filter((ad) => ownAdGroup(ad, moment) === group);
    const candidates = [...inGroup("active"), ...inGroup("expired")];
    const placed = candidates.slice(0, AD_LIMITS.active);

    // Oldest first and a millisecond apart, so that those which move up keep their order.
    const updates = placed.toReversed().map((ad, index) => ({ id: ad.id, ...renewed(ad, moment + index) }));
    await updateAds(db, updates);
    return { renewed: placed.length, left: candidates.length - placed.length };
  });
}

export function deleteAd(context, caller, id) {
  return withOwnAd(context, caller, id, async (context) => {
    // The row stays to mark its id as used; what the owner wrote does not.
    await updateAd(context.db, id, {
      state: "deleted",
      title: "",
      description: "",
      photos: "[]",
      productId: null,
    });
    await deleteFavouritesOfAd(context.db, id);
    await removeUploadReferences(context, id);
    await deleteTotals(context.db, id);
    await withdrawNotifications(context, id);
  });
}
