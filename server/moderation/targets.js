import { adStatus } from "@tarim-agi/rules/adLife";

import { hideAds, restoreAds } from "#server/ads/hiding.js";
import { findAd } from "#server/ads/queries.js";
import { toAd } from "#server/ads/records.js";
import { blocksToText } from "#server/forums/blocks.js";
import { hideReply, hideTopic, restoreReply, restoreTopic } from "#server/forums/hiding.js";
import { canSee } from "#server/forums/reading.js";
import { toTopic } from "#server/forums/records.js";
import { findReply } from "#server/forums/replyQueries.js";
import { findTopic } from "#server/forums/topicQueries.js";
import { findProfile } from "#server/profiles/queries.js";
import { hideServices, restoreServices } from "#server/services/hiding.js";
import { findService } from "#server/services/queries.js";
import { serviceStatus } from "#server/services/records.js";

import { hideProfile, restoreProfile } from "./profileHiding.js";

// All that moderation knows about each kind of item. `find` answers
// `{ ownerId, hiddenBy, isVisible, content }`, or null for an item that is gone.

const ad = {
  hide: hideAds,
  restore: restoreAds,
  async find({ db, now }, id) {
    const row = await findAd(db, id);
    if (!row || row.state === "deleted") return null;
    const { title, description, photos, categoryId, price, unit } = toAd(row, now());
    return {
      ownerId: row.ownerId,
      hiddenBy: row.hiddenBy,
      isVisible: adStatus(row, now()) !== "hidden",
      content: { title, text: description, photos, categoryId, price, unit },
    };
  },
};

const service = {
  hide: hideServices,
  restore: restoreServices,
  async find({ db }, id) {
    const row = await findService(db, id);
    if (!row || row.state === "deleted") return null;
    const { ownerId, hiddenBy, title, description, categoryId, priceNote } = row;
    return {
      ownerId,
      hiddenBy,
      isVisible: serviceStatus(row) === "active",
      content: { title, text: description, photos: [], categoryId, priceNote },
    };
  },
};

const profile = {
  hide: hideProfile,
  restore: restoreProfile,
  async find({ db }, id) {
    const row = await findProfile(db, id);
    if (!row?.type) return null;
    const { hiddenBy, displayName, description, photoUrl, profession, website, phone } = row;
    const photos = photoUrl ? [photoUrl] : [];
    return {
      ownerId: id,
      hiddenBy,
      isVisible: hiddenBy === 0,
      content: { title: displayName, text: description, photos, profession, website, phone },
    };
  },
};

const byId =
  (change) =>
  (context, { id }, cause) =>
    change(context, id, cause);

const topic = {
  hide: byId(hideTopic),
  restore: byId(restoreTopic),
  async find({ db }, id) {
    const row = await findTopic(db, id);
    if (row?.state !== "posted") return null;
    const { title, blocks, photos, categoryId } = toTopic(row);
    return {
      ownerId: row.authorId,
      hiddenBy: row.hiddenBy,
      isVisible: canSee(row),
      content: { title, text: blocksToText(blocks), photos, categoryId, blocks },
    };
  },
};

const reply = {
  hide: byId(hideReply),
  restore: byId(restoreReply),
  async find({ db }, id) {
    const row = await findReply(db, id);
    if (row?.state !== "posted") return null;
    return {
      ownerId: row.authorId,
      hiddenBy: row.hiddenBy,
      isVisible: canSee(row) && canSee(await findTopic(db, row.topicId)),
      // Not the topic's title: a copy of it would outlive its own author's erasure.
      content: { title: null, text: row.body, photos: [], topicId: row.topicId },
    };
  },
};

const TARGETS = { ad, service, profile, topic, reply };

export const findTarget = (context, { targetType, targetId }) => TARGETS[targetType].find(context, targetId);

export const hideTarget = (context, { targetType, targetId, ownerId }, cause) =>
  TARGETS[targetType].hide(context, { ownerId, id: targetId }, cause);

export const restoreTarget = (context, { targetType, targetId, ownerId }, cause) =>
  TARGETS[targetType].restore(context, { ownerId, id: targetId }, cause);
