import { accept, reject } from "./reading.js";
import { plainLine } from "./text.js";
import { TURKIYE_OFFSET } from "./time.js";

// A day of the calendar is text such as "2027-06-15", which sorts rightly and has no time zone.

export const MONTH_NAMES = "Ocak Şubat Mart Nisan Mayıs Haziran Temmuz Ağustos Eylül Ekim Kasım Aralık".split(
  " ",
);

const SPELLINGS = [
  /^(?<year>20\d\d)-(?<month>\d\d)-(?<day>\d\d)$/,
  /^(?<day>\d\d?)[./-](?<month>\d\d?)[./-](?<year>20\d\d)$/,
];

/** The day that it is in Türkiye at this moment. */
export const dayAt = (moment) => new Date(moment + TURKIYE_OFFSET).toISOString().slice(0, 10);

export const toDay = (year, month, day) => dayAt(Date.UTC(year, month - 1, day));

/** `[year, month, day]`, where January is 1. */
export const partsOfDay = (day) => day.split("-").map(Number);

export const daysInMonth = (year, month) => partsOfDay(toDay(year, month + 1, 0))[2];

/** Reads "2027-06-15" or "15.06.2027". */
export function readDay(typed) {
  const parts = SPELLINGS.map((spelling) => spelling.exec(plainLine(typed))).find(Boolean)?.groups;
  if (!parts) return reject("Tarihi gün, ay ve yıl olarak yazın. Örnek: 15.06.2027");
  const day = toDay(parts.year, parts.month, parts.day);
  return partsOfDay(day)[1] === Number(parts.month) ? accept(day) : reject("Takvimde böyle bir gün yok.");
}

/** "15 Haziran 2027". */
export function formatDay(day) {
  const [year, month, date] = partsOfDay(day);
  return `${date} ${MONTH_NAMES[month - 1]} ${year}`;
}
