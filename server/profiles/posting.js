import { hasCause } from "@tarim-agi/rules/hiding";
import { POSTING_LIMITS } from "@tarim-agi/rules/limits";
import { DAY, HOUR } from "@tarim-agi/rules/time";

import { countTowardLimit } from "#server/platform/counters.js";
import { forbidden, notSignedIn, suspended, tooOften } from "#server/platform/errors.js";

import { lockProfile } from "./queries.js";

// What is asked of anyone who publishes, whatever they publish.

const PACES = {
  ad: { max: POSTING_LIMITS.adsPerDay, windowMs: DAY, message: "Bugün çok fazla ilan yayınladınız." },
  topic: { max: POSTING_LIMITS.topicsPerDay, windowMs: DAY, message: "Bugün çok fazla konu açtınız." },
  reply: {
    max: POSTING_LIMITS.repliesPerHour,
    windowMs: HOUR,
    message: "Kısa sürede çok fazla yanıt yazdınız.",
  },
};

/**
 * Locks the profile of someone about to publish, and returns it. Their standing is checked again
 * under the lock: a suspension or a deletion request may have landed since the request began.
 */
export async function lockAuthor(db, id) {
  const author = await lockProfile(db, id);
  if (!author || author.deletionRequestedAt) throw notSignedIn();
  if (author.suspendedAt) throw suspended();
  return author;
}

/** Nothing new is published from a profile that a moderator has hidden. */
export function requireUnsanctioned(profile) {
  if (hasCause(profile.hiddenBy, "moderator"))
    throw forbidden(
      "profile_hidden",
      "Profiliniz moderatör kararıyla gizliyken yeni bir şey yayınlayamazsınız.",
    );
}

/** Admits a new post. Within its transaction, so that one which fails later does not count. */
export async function admitPost(context, author, type) {
  requireUnsanctioned(author);
  if (!context.settings.rateLimits) return;
  const wait = await countTowardLimit(context, `${type} ${author.id}`, PACES[type]);
  if (wait) throw tooOften(wait, PACES[type].message);
}
