import { doubtAbout } from "@tarim-agi/rules/adDoubts";
import { readAdPrice, readAdQuantity } from "@tarim-agi/rules/adFields";
import { OTHER_CATEGORY, productOf } from "@tarim-agi/rules/catalogue/products";
import {
  isSameValue,
  minOrderWithin,
  pickFields,
  PRICING_FIELDS,
  UNIT_FIELDS,
} from "@tarim-agi/rules/changes";
import { AD_LIMITS } from "@tarim-agi/rules/limits";
import { adSchema } from "@tarim-agi/rules/schemas/ad";
import { check } from "@tarim-agi/rules/schemas/check";
import { fold, plainLine } from "@tarim-agi/rules/text";

import { proposeAd } from "#server/ads/proposals.js";

import { readCells } from "./cells.js";
import { COLUMNS } from "./columns.js";
import { fieldsChangedSince } from "./versions.js";

const FIELDS = Object.values(COLUMNS).flatMap(({ fields = [] }) => fields);

const plainKey = (cell) => fold(plainLine(String(cell ?? "")));
const titleKey = ({ title, districtId }) => `${districtId} ${plainKey(title)}`;

/** Checks values by the ad's own schema. `ad` holds those that are valid, and `fields` the messages. */
function validate(values, problems) {
  const { value, fields } = check(adSchema, values);
  const messages = { ...fields, ...problems };
  if (Object.keys(messages).length === 0) return { ad: value };

  const valid = FIELDS.filter((name) => !messages[name]);
  const ad = adSchema.pick(valid).cast(values, { assert: false, stripUnknown: true });
  return { ad: { ...ad, title: ad.title ?? values.title?.slice(0, AD_LIMITS.title.max) }, fields: messages };
}

/** What a row leaves out is proposed from its title, as in the editor. */
function planNew(typed, problems, home) {
  const title = typed.title?.slice(0, 2 * AD_LIMITS.title.max);
  const { product, isForRent, ...proposed } = proposeAd({ title, category: typed.categoryId });
  const unit = typed.unit ?? readAdPrice(typed.price ?? "").unit ?? proposed.unit;
  const defaults = {
    ...home,
    categoryId: product?.categoryId ?? OTHER_CATEGORY,
    pack: unit === proposed.unit ? proposed.pack : null,
    terms: isForRent ? ["forRent"] : [],
  };

  const unitProblem = !unit && { unit: "Hangi birimle satıldığını Birim sütununa yazın." };
  const { ad, fields } = validate({ ...defaults, ...typed, unit }, { ...unitProblem, ...problems });
  if (fields) return { action: "error", ad, fields };
  return {
    action: "create",
    ad: { ...ad, productId: product?.id ?? null },
    doubt: doubtAbout(ad, { product }),
  };
}

/** The `changed` fields that would undo a later change, with those that mean something only beside them. */
function conflictsAmong(changed, outdated) {
  const hasOtherUnit = [...changed, ...outdated].some((name) => UNIT_FIELDS.includes(name));
  const coupled = { quantity: ["minOrder"], districtId: ["provinceId"] };
  const affected = outdated.flatMap((name) =>
    hasOtherUnit && PRICING_FIELDS.includes(name) ? PRICING_FIELDS : [name, ...(coupled[name] ?? [])],
  );
  return changed.filter((name) => affected.includes(name));
}

function planEdit(saved, typed, problems, version) {
  // What a sack held, or how many there were, says nothing about crates.
  const implied =
    (typed.unit ?? saved.unit) === saved.unit
      ? { minOrder: minOrderWithin(readAdQuantity(typed.quantity ?? "").value, saved) }
      : { pack: null, quantity: null, minOrder: null };
  const { ad, fields } = validate({ ...saved, ...implied, ...typed }, problems);
  if (fields) return { action: "error", ad: { ...ad, id: saved.id }, fields };

  const changed = [...FIELDS, "minOrder"].filter((name) => !isSameValue(ad[name], saved[name]));
  if (changed.length === 0) return { action: "unchanged", ad: { ...ad, id: saved.id } };

  const conflicts = conflictsAmong(changed, version ? fieldsChangedSince(version, saved) : []);
  return {
    action: "update",
    ad: { ...ad, id: saved.id },
    saved: pickFields(saved, changed),
    doubt: doubtAbout(ad, { product: productOf(saved.productId), earlier: saved }),
    ...(conflicts.length > 0 && { conflicts }),
  };
}

/** An ad that was sold or deleted since the export stays so. Its row is in the way only if it was edited. */
function planOffSale(id, typed, version, seller) {
  const { ad } = validate(typed, {});
  if (version && fieldsChangedSince(version, { ...ad, id, ownerId: seller.id }).length === 0)
    return { action: "unchanged", ad: { ...ad, id }, isOffSale: true };
  const message =
    "Bu numarayla yayında bir ilanınız yok. Satırı silin; yeni ilan olacaksa İlan no hücresini boşaltın.";
  return { action: "error", ad, fields: { id: message } };
}

function planRow({ cells, overflows }, table, { seller, ads }) {
  const id = plainKey(cells.id);
  const version = plainKey(cells.version);
  const numbered = ads.find((ad) => ad.id === id);
  const home = pickFields(numbered ?? seller, ["provinceId", "districtId"]);
  const { typed, problems } = readCells(cells, table, home);

  if (overflows) {
    const message = "Bu satırda sütun adlarından fazla hücre var. Virgül içeren hücreleri tırnak içine alın.";
    return { action: "error", ad: { title: typed.title }, fields: { row: message } };
  }
  // An exported row had every value, so a quantity or a pack that is missing from it was cleared.
  const cleared = version && {
    ...(table.columns.includes("quantity") && { quantity: null }),
    ...(typed.unit && { pack: null }),
  };
  if (numbered) return planEdit(numbered, { ...cleared, ...typed }, problems, version);
  if (id) return planOffSale(id, typed, version, seller);

  const key = titleKey({ ...home, ...typed });
  const namesakes =
    problems.provinceId || problems.districtId ? [] : ads.filter((ad) => titleKey(ad) === key);
  if (namesakes.length === 0) return planNew(typed, problems, home);
  if (namesakes.length === 1) {
    const [saved] = namesakes;
    // The version is this ad's own if only İlan no was removed, and another's in a copied row.
    const isOwnVersion = version && !fieldsChangedSince(version, saved).includes("title");
    return planEdit(saved, { ...typed, title: saved.title }, problems, isOwnVersion && version);
  }
  const message = `Bu ilçede bu başlıkla ${namesakes.length} ilanınız var. İlanlarınızı indirip o dosyadaki İlan no ile yükleyin.`;
  return { action: "error", ad: { title: typed.title }, fields: { title: message } };
}

/**
 * Works out what each row of a table would do to a seller's active `ads`, and writes nothing.
 * A row that changes an ad has `saved`, the values that it replaces, and `conflicts` names those
 * of them that are newer than the file.
 */
export function planImport(table, { seller, ads }) {
  const lineByAd = new Map();
  let freePlaces = AD_LIMITS.active - ads.length;

  function problemAmongRows({ action, ad }, line) {
    const key = ad.id ?? titleKey(ad);
    const earlier = lineByAd.get(key);
    if (earlier && ad.id)
      return {
        row: `Bu ilan ${earlier}. satırda da var. Birini silin; yeni ilan olacaksa İlan no hücresini boşaltıp başlığını değiştirin.`,
      };
    if (earlier) return { title: `Bu başlık ${earlier}. satırda da var. Birini silin veya değiştirin.` };
    lineByAd.set(key, line);
    if (action === "create" && (freePlaces -= 1) < 0)
      return { row: `En çok ${AD_LIMITS.active} ilanınız yayında olabilir; bu satıra yer kalmadı.` };
    return null;
  }

  return table.rows.map((row) => {
    const { line } = row;
    const planned = planRow(row, table, { seller, ads });
    const fields = planned.fields ?? problemAmongRows(planned, line);
    return fields ? { line, action: "error", ad: planned.ad, fields } : { line, ...planned, fields: {} };
  });
}
