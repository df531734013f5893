import { Refusal } from "../platform/errors.js";

const MOST_WAITING = 100;

export const busy = (message) => new Refusal(429, "too_often", message, { retryAfter: 5 });

/** Answers `inLane(work)`, which waits until one of `lanes` is free and lends it to `work`. */
export function createLanes(lanes) {
  const free = [...lanes];
  const waiting = [];

  return async function inLane(work) {
    if (waiting.length >= MOST_WAITING) throw busy("Sunucu şu anda çok yoğun. Birazdan yeniden deneyin.");
    const lane = free.pop() ?? (await new Promise((take) => waiting.push(take)));
    try {
      return await work(lane);
    } finally {
      if (waiting.length > 0) waiting.shift()(lane);
      else free.push(lane);
    }
  };
}
