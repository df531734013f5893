export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** How far Türkiye's clocks are ahead of UTC, all year round. */
export const TURKIYE_OFFSET = 3 * HOUR;
