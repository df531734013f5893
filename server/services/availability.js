import { isAvailableIn, slotAt, SLOTS_PER_WEEK } from "@tarim-agi/rules/hours";
import { sql } from "kysely";

// `services.availability` has a bit for each half hour of the week, four to a hexadecimal digit, which
// is set if the expert takes calls then. So the directory's indexes can hold it, and it needs no join.

const BITS = [0, 1, 2, 3];
const DIGITS = Array.from({ length: 16 }, (_digit, value) => value);

/** The column's value for an expert's `{ hasPhone, hours, onCall }`. It is empty for one who never takes calls. */
export function toAvailability(expert) {
  const digitAt = (_digit, place) =>
    BITS.reduce((sum, bit) => sum + (isAvailableIn(expert, place * BITS.length + bit) << bit), 0).toString(
      16,
    );
  return Array.from({ length: SLOTS_PER_WEEK / BITS.length }, digitAt)
    .join("")
    .replace(/0+$/, "");
}

/** A condition for `where`: the service's expert takes calls at this moment. */
export function isAvailableAt(moment) {
  const slot = slotAt(moment);
  const place = Math.floor(slot / BITS.length) + 1;
  const digits = DIGITS.filter((digit) => digit & (1 << (slot % BITS.length)));
  return sql`substr(services.availability, ${place}, 1) in (${sql.join(digits.map((digit) => sql.lit(digit.toString(16))))})`;
}
