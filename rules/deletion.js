import { ACCOUNT_LIMITS } from "./limits.js";
import { DAY } from "./time.js";

const WAIT = ACCOUNT_LIMITS.erasureDays * DAY;

/** When an account is erased, in milliseconds, if deletion was asked for at this time or ISO date. */
export const erasureAt = (requestedAt) => new Date(requestedAt).getTime() + WAIT;

/** Requests made at or before this moment are due. */
export const erasureCutoff = (now) => now - WAIT;
