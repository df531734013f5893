import { formatDecimal, readNumber } from "./numbers.js";

const CURRENCY = /^\s*(?:₺|tl|try)|(?:₺|tl\.?|try|l[iİı]ra)\s*$/gi;

/** Reads a price in lira, with or without "TL" or "₺". */
export function readLira(input) {
  return readNumber(typeof input === "string" ? input.replace(CURRENCY, "") : input, 2);
}

export const toKurus = (lira) => Math.round(lira * 100);
export const toLira = (kurus) => kurus / 100;

/** "13.500" or "18,50": kuruş show only where there are some. */
export function formatLiraAmount(lira) {
  return formatDecimal(lira, { minDecimals: toKurus(lira) % 100 === 0 ? 0 : 2, maxDecimals: 2 });
}

export const formatLira = (lira) => `${formatLiraAmount(lira)} ₺`;
