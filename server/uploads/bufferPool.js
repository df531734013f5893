import { Refusal } from "#server/platform/errors.js";

const MOST_WAITING = 100;

export const busy = (message) => new Refusal(429, "too_often", message, { retryAfter: 5 });

/** Returns `withBuffer(work)`, which waits until one of `buffers` is free and lends it to `work`. */
export function createPool(buffers) {
  const free = [...buffers];
  const waiting = [];

  return async function withBuffer(work) {
    if (waiting.length >= MOST_WAITING) throw busy("Sunucu şu anda çok yoğun. Birazdan yeniden deneyin.");
    const buffer = free.pop() ?? (await new Promise((take) => waiting.push(take)));
    try {
      return await work(buffer);
    } finally {
      if (waiting.length > 0) waiting.shift()(buffer);
      else free.push(buffer);
    }
  };
}
