import { MINUTE, TURKIYE_OFFSET } from "./time.js";

// Weekly hours are a list of periods, `{ days, opens, closes }`. Monday is day 1, and times such as
// "08:30" are Türkiye's. A period that does not close later than it opens ends on the next day.

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

// The week is counted in slots of half an hour, from Monday 00:00.
const SLOT_MS = 30 * MINUTE;
const SLOTS_PER_DAY = 48;
export const SLOTS_PER_WEEK = WEEKDAYS.length * SLOTS_PER_DAY;

/** "00:00", "00:30" and so on to "23:30". */
export const TIMES = Array.from(
  { length: SLOTS_PER_DAY },
  (_time, slot) => `${String(Math.floor(slot / 2)).padStart(2, "0")}:${slot % 2 ? "30" : "00"}`,
);

// The clock's zero was on a Thursday.
export const slotAt = (moment) =>
  (Math.floor((moment + TURKIYE_OFFSET) / SLOT_MS) + 3 * SLOTS_PER_DAY) % SLOTS_PER_WEEK;

export const endsNextDay = ({ opens, closes }) => closes <= opens;

function covers(period, slot) {
  const [start, end] = [TIMES.indexOf(period.opens), TIMES.indexOf(period.closes)];
  const length = end - start + (endsNextDay(period) ? SLOTS_PER_DAY : 0);
  const sinceOpening = (day) => (slot - (day - 1) * SLOTS_PER_DAY - start + SLOTS_PER_WEEK) % SLOTS_PER_WEEK;
  return period.days.some((day) => sinceOpening(day) < length);
}

export const isOpenIn = (hours, slot) => Boolean(hours?.some((period) => covers(period, slot)));

/** Whether an expert takes calls in a slot of the week: the rule behind `availableNow`. */
export const isAvailableIn = ({ hasPhone, hours, onCall }, slot) =>
  hasPhone && (onCall || isOpenIn(hours, slot));

/** The first `{ day, time, daysAhead }` after a slot at which the hours are open, if there is one. */
export function nextOpening(hours, slot) {
  for (let next = slot + 1; next < slot + SLOTS_PER_WEEK; next += 1) {
    if (!isOpenIn(hours, next % SLOTS_PER_WEEK)) continue;
    const dayIndex = Math.floor(next / SLOTS_PER_DAY);
    return {
      day: WEEKDAYS[dayIndex % WEEKDAYS.length],
      time: TIMES[next % SLOTS_PER_DAY],
      daysAhead: dayIndex - Math.floor(slot / SLOTS_PER_DAY),
    };
  }
  return undefined;
}
