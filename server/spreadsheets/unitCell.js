import { amountWithUnit } from "@tarim-agi/rules/adWording";
import { foldNumber } from "@tarim-agi/rules/numbers";
import { CONTENT_UNITS, PACKED_UNITS, readPack } from "@tarim-agi/rules/packs";
import { accept, reject } from "@tarim-agi/rules/reading";
import { UNIT_NAMES, unitNamed } from "@tarim-agi/rules/units";

// A Birim cell holds an ad's unit and, where it has one, its pack.

const AMOUNT = /\d+(?:[.,]\d+)*/g;
// The endings of "25 kg'lık" and "5 litrelik", and the one of "30'lu", which counts pieces.
const HOLDING = /l[iu]k\b/g;
const OF_PIECES = /(?<=\d)['’ ]?l[iu]\b/;

const namesOf = (units) => units.map((unit) => UNIT_NAMES[unit]).join(", ");

/** "kg", or "25 kg çuval". */
export const formatUnitCell = ({ unit, pack }) =>
  pack ? `${amountWithUnit(pack)} ${UNIT_NAMES[unit]}` : UNIT_NAMES[unit];

/** Reads "kg", "TL/kg", "25 kg çuval", "teneke (17 lt)" or "30'lu koli" as `{ unit }` or `{ unit, pack }`. */
export function readUnitCell(cell) {
  const typed = foldNumber(cell).replace(OF_PIECES, " adet").replace(HOLDING, "");
  const amounts = typed.match(AMOUNT) ?? [];
  const words = typed.match(/\p{L}+/gu)?.filter((word) => word !== "tl") ?? [];
  const units = words.map((word) => unitNamed(word === "l" ? "lt" : word));

  if (units.length === 1 && units[0] && amounts.every((amount) => amount === "1"))
    return accept({ unit: units[0] });
  if (amounts.length === 0)
    return reject(
      `“${cell}” birimini tanımadık. Şunlardan birini yazın: ${namesOf(Object.keys(UNIT_NAMES))}.`,
    );

  const unit = units.find((each) => PACKED_UNITS.includes(each));
  const content = units.find((each) => CONTENT_UNITS.includes(each));
  if (!unit || !content || units.length > 2 || amounts.length > 1)
    return reject(
      `“${cell}” anlaşılamadı. “25 kg çuval” gibi yazın. Kap şunlardan biri olabilir: ${namesOf(PACKED_UNITS)}.`,
    );
  const { value: pack, problem } = readPack({ amount: amounts[0], unit: content });
  return problem ? reject(problem) : accept({ unit, pack });
}
