import { endsNextDay, isOpenIn, nextOpening, slotAt, WEEKDAYS } from "./hours.js";

// How an expert's hours read, in the app and on the pages that the server renders.

export const HOURS_WORDING = { hours: "Çalışma saatleri", onCall: "7/24 acil", open: "Şu an açık" };

const DAY_NAMES = ["Pazartesi", "Salı", "Çarşamba", "Perşembe", "Cuma", "Cumartesi", "Pazar"];

export const dayName = (day) => DAY_NAMES[day - 1];

function describeDays(days) {
  const sorted = WEEKDAYS.filter((day) => days.includes(day));
  const names = sorted.map(dayName);
  const named = { 1234567: "Her gün", 12345: "Hafta içi", 67: "Hafta sonu" }[sorted.join("")];
  const isRun = sorted.length > 2 && sorted.at(-1) - sorted[0] === sorted.length - 1;
  return named ?? (isRun ? `${names[0]}–${names.at(-1)}` : names.join(", "));
}

function describeTimes(period) {
  const { opens, closes } = period;
  if (closes === "00:00") return opens === closes ? "24 saat" : `${opens}–24:00`;
  return `${opens}–${closes}${endsNextDay(period) ? " (ertesi gün)" : ""}`;
}

/** A line for each set of days, such as "Hafta içi 08:30–12:00, 13:00–18:00". */
export function describeHours(hours) {
  const lines = new Map();
  for (const period of hours) {
    const days = describeDays(period.days);
    lines.set(days, [...(lines.get(days) ?? []), describeTimes(period)]);
  }
  return [...lines].map(([days, times]) => `${days} ${times.join(", ")}`).join("\n");
}

function describeClosure({ day, time, daysAhead }) {
  return `Kapalı · Açılış ${["bugün", "yarın"][daysAhead] ?? dayName(day)} ${time}`;
}

/** What to say of an expert at a moment, as tags of `{ label, icon, tone }`. Nothing if they cannot be called. */
export function availabilityTags({ hasPhone, hours, onCall }, moment) {
  if (!hasPhone) return [];
  const slot = slotAt(moment);
  const isOpen = isOpenIn(hours, slot);
  return [
    isOpen && { label: HOURS_WORDING.open, icon: "time" },
    onCall && { label: HOURS_WORDING.onCall, icon: "medkit", tone: "warning" },
    hours &&
      !isOpen &&
      !onCall && { label: describeClosure(nextOpening(hours, slot)), icon: "time-outline", tone: "muted" },
  ].filter(Boolean);
}

/** The weekly hours as a list of one fact, `{ icon, label, value }`, or of none. */
export const hoursFacts = ({ hours }) =>
  hours ? [{ icon: "time-outline", label: HOURS_WORDING.hours, value: describeHours(hours) }] : [];
