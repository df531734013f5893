import { DAY, MINUTE } from "@tarim-agi/rules/time";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { tr } from "date-fns/locale/tr";

/** "az önce", "2 saat önce". */
export function timeAgo(moment) {
  if (Date.now() - new Date(moment) < MINUTE) return "az önce";
  return formatDistanceStrict(moment, Date.now(), { addSuffix: true, locale: tr, roundingMethod: "floor" });
}

/** "6 Ocak 2027". date-fns's own formatter would add its every pattern to the first web load. */
export function longDate(moment) {
  const date = new Date(moment);
  return `${date.getDate()} ${tr.localize.month(date.getMonth())} ${date.getFullYear()}`;
}

export const daysUntil = (moment) => Math.max(1, Math.round((new Date(moment) - Date.now()) / DAY));
