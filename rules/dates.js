import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { tr } from "date-fns/locale/tr";

import { dayAt, formatDay } from "./days.js";
import { DAY, MINUTE } from "./time.js";

/** "az önce", "2 saat önce". */
export function timeAgo(moment, now = Date.now()) {
  if (now - new Date(moment) < MINUTE) return "az önce";
  return formatDistanceStrict(moment, now, { addSuffix: true, locale: tr, roundingMethod: "floor" });
}

/** "6 Ocak 2027", by the day that it was in Türkiye. */
export const longDate = (moment) => formatDay(dayAt(Number(new Date(moment))));

export const daysUntil = (moment) => Math.max(1, Math.round((new Date(moment) - Date.now()) / DAY));
