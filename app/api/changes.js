import { isSameValue, pickFields, PRICING_FIELDS, UNIT_FIELDS } from "@tarim-agi/rules/changes";

import { confirm } from "#/stores/messages";
import { CONFLICT, describeField } from "#/text/conflicts";

/** By record id, the changes that were sent and may or may not have arrived. */
const unconfirmed = new Map();

// A district is only valid with its province, so the two are sent, or left out, together.
const withProvince = (names) => (names.includes("districtId") ? [...names, "provinceId"] : names);

// So are an ad's amounts and its unit, or a price for a kilogram could be saved as that of a ton.
const isPricing = (name) => PRICING_FIELDS.includes(name);
const withPricing = (names) => (names.some(isPricing) ? [...new Set([...names, ...PRICING_FIELDS])] : names);

async function askWhichToKeep(names, { values, current, describe }) {
  const comparisons = names
    .filter((name) => name !== "provinceId")
    .map(async (name) => {
      const { label, format } = describe(name);
      return { label, mine: await format(values[name] ?? null), theirs: await format(current[name]) };
    });
  return confirm({ ...CONFLICT.question, comparisons: await Promise.all(comparisons) });
}

/**
 * Saves an edit of the record `id`, and returns what `send(changes)` returns. `base` is the record
 * as its user saw it and `values` what they made of it, both as the API has them; only the fields
 * that differ are sent. If one of them changed elsewhere meanwhile, the user chooses which value
 * stays, and closing that question rejects. `describe(name)` returns a field's `{ label, format }`.
 */
export function saveChanges({ id, base, values, send, describe = describeField }) {
  const earlier = unconfirmed.get(id) ?? [];
  const isChanged = (name) => !isSameValue(values[name], base[name]);

  async function attempt(names, seen) {
    const changes = pickFields(values, names);
    unconfirmed.set(id, [...earlier, changes]);
    try {
      const saved = await send({ ...changes, base: pickFields(seen, names) });
      unconfirmed.delete(id);
      return saved;
    } catch (error) {
      if (error.status < 500) unconfirmed.set(id, earlier);
      if (error.code !== "changed_elsewhere") throw error;
      const dropped = withProvince(await fieldsToDrop(error));
      return attempt(
        names.filter((name) => !dropped.includes(name)),
        { ...seen, ...error.current },
      );
    }
  }

  async function fieldsToDrop(error) {
    const { current } = error;
    const isOwnValue = (name) =>
      earlier.some((sent) => name in sent && isSameValue(sent[name], current[name]));
    const foreign = Object.keys(current).filter((name) => !isOwnValue(name));
    const hasOtherUnit = UNIT_FIELDS.some(
      (name) => foreign.includes(name) || (name in base && isChanged(name)),
    );
    const contested = foreign.filter((name) => isChanged(name) || (hasOtherUnit && isPricing(name)));
    if (contested.length === 0) return foreign;

    const keepsMine = await askWhichToKeep(contested, { values, current, describe });
    if (keepsMine === null) throw error;
    if (keepsMine) return foreign.filter((name) => !withProvince(contested).includes(name));
    return hasOtherUnit ? [...foreign, ...withPricing(contested)] : foreign;
  }

  // A field that was set back after a lost response must be sent again.
  const wasSent = (name) => earlier.some((sent) => name in sent);
  const names = Object.keys(values).filter((name) => isChanged(name) || wasSent(name));
  return attempt(withProvince(withPricing(names).filter((name) => name in values)), base);
}
