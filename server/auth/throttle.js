import { MINUTE } from "@tarim-agi/rules/time";

import { countTowardLimit, resetCounters } from "#server/platform/counters.js";
import { tooOften } from "#server/platform/errors.js";

// A stranger uses up the guesses of their own address first, which leaves the owner's alone.
// Guesses from many addresses do stop everyone, but only for five minutes.
const FROM_ONE_ADDRESS = { max: 10, windowMs: 15 * MINUTE };
const FROM_ANYWHERE = { max: 30, windowMs: 5 * MINUTE };

/**
 * Runs a check of a secret, which counts as a wrong guess unless it returns true. Guesses are counted
 * against `secret`, its stored hash, so a new password or code starts with none.
 */
export async function limitGuesses(context, { secret, address }, isRight) {
  if (!context.settings.rateLimits) return isRight();

  const limits = [
    [`guess ${secret} ${address}`, FROM_ONE_ADDRESS],
    [`guess ${secret}`, FROM_ANYWHERE],
  ];
  // Counted before the check, so that guesses sent in parallel cannot slip past the limit.
  for (const [key, limit] of limits) {
    const wait = await countTowardLimit(context, key, limit);
    if (wait) throw tooOften(wait, "Çok fazla hatalı deneme yapıldı.");
  }

  const wasRight = await isRight();
  if (wasRight)
    await resetCounters(
      context,
      limits.map(([key]) => key),
    );
  return wasRight;
}
