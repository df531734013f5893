import { formatDecimal, readNumber } from "./numbers.js";
import { readWithUnit } from "./units.js";

// Invoices close a whole amount with a dash: "45,- TL".
const CURRENCY = /^(?:₺|tl|try)|(?:[.,]-)? ?(?:₺|tl\.?|try|lira)?$/g;

/** Reads a price in lira, with or without "TL" or "₺", and the unit in "18,75 TL/kg". */
export const readLira = (input) =>
  readWithUnit(input, (amount) =>
    readNumber(typeof amount === "string" ? amount.replace(CURRENCY, "") : amount, 2),
  );

export const toKurus = (lira) => Math.round(lira * 100);
export const toLira = (kurus) => kurus / 100;

/** "13.500" or "18,50": kuruş show only where there are some. */
export function formatLiraAmount(lira) {
  return formatDecimal(lira, { minDecimals: toKurus(lira) % 100 === 0 ? 0 : 2, maxDecimals: 2 });
}

export const formatLira = (lira) => `${formatLiraAmount(lira)} ₺`;

/** "9,68–10,88 ₺". */
export const formatLiraRange = (low, high) =>
  low === high ? formatLira(low) : `${formatLiraAmount(low)}–${formatLira(high)}`;
