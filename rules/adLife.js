import { causesOf, withCause, withoutCause } from "./hiding.js";
import { AD_LIMITS } from "./limits.js";
import { DAY, MINUTE } from "./time.js";

// The life of an ad, as functions of what is stored: `state` is the owner's choice (active, sold
// or deleted), `hiddenBy` holds everyone else's, and expiry follows from `updatedAt` alone.

const LIFE = AD_LIMITS.lifeDays * DAY;

// Putting an ad back this soon after marking it sold takes the marking back; it is no new offer.
const UNDO_WINDOW = 30 * MINUTE;

export const expiresAt = (ad) => ad.updatedAt + LIFE;

/** Ads last updated at or before this moment have expired. */
export const expiryCutoff = (now) => now - LIFE;

const isExpired = (ad, now) => ad.state === "active" && expiresAt(ad) <= now;

export function hiddenCauses(ad, now) {
  return [...causesOf(ad.hiddenBy), ...(isExpired(ad, now) ? ["expired"] : [])];
}

export function adStatus(ad, now) {
  if (ad.state === "deleted") return "deleted";
  return ad.hiddenBy !== 0 || isExpired(ad, now) ? "hidden" : ad.state;
}

export const isListed = (ad, now) => adStatus(ad, now) === "active";

const CLEARED_BY_RENEWAL = ["type_change", "no_place"];

/** The bits of `hiddenBy` that renewing clears. */
export const WAITING_FOR_RENEWAL = CLEARED_BY_RENEWAL.reduce(withCause, 0);

const withoutWaiting = (ad) => ad.hiddenBy & ~WAITING_FOR_RENEWAL;

/** Whether an owner can lift all of these causes by renewing. */
export const isRenewable = (causes) =>
  causes.every((cause) => cause === "expired" || CLEARED_BY_RENEWAL.includes(cause));

export const OWN_AD_GROUPS = ["active", "sold", "expired", "hidden"];

/** Where its owner finds an ad: "expired" holds whatever renewing would put back on sale. */
export function ownAdGroup(ad, now) {
  const status = adStatus(ad, now);
  return status === "hidden" && isRenewable(hiddenCauses(ad, now)) ? "expired" : status;
}

export function published(now) {
  return { state: "active", hiddenBy: 0, soldAt: null, publishedAt: now, updatedAt: now };
}

/** A sold ad no longer waits for renewal. */
export function sold(ad, now) {
  return { state: "sold", hiddenBy: withoutWaiting(ad), soldAt: ad.soldAt ?? now };
}

/** An edit restarts the days of a listed ad, and revives no other. */
export function edited(ad, now) {
  return isListed(ad, now) ? { updatedAt: now } : {};
}

export function renewed(ad, now) {
  const wasOffSale = expiresAt(ad) <= now || (ad.state === "sold" && now - ad.soldAt > UNDO_WINDOW);
  const movesUp = wasOffSale && now - ad.publishedAt > AD_LIMITS.relistDays * DAY;
  return {
    state: "active",
    hiddenBy: withoutWaiting(ad),
    soldAt: null,
    ...(movesUp && { publishedAt: now }),
    updatedAt: now,
  };
}

/** Lifts one cause. An ad that this would list waits for renewal instead if no place is free. */
export function restored(ad, cause, { now, hasFreePlace }) {
  const hiddenBy = withoutCause(ad.hiddenBy, cause);
  const needsPlace = !isListed(ad, now) && isListed({ ...ad, hiddenBy }, now);
  return { hiddenBy: needsPlace && !hasFreePlace ? withCause(hiddenBy, "no_place") : hiddenBy };
}
