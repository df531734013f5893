import { formatDecimal } from "@tarim-agi/rules/numbers";

export const VISIT_STATS = {
  views: (count) => `${formatDecimal(count)} bakan`,
  contacts: (count) => `${formatDecimal(count)} arayan/yazan`,
  favourites: (count) => `${formatDecimal(count)} favori`,
};
