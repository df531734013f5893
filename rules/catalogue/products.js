import { readProductRows, readRows, slugOf } from "./dataFiles.js";

export const PLANTING_CATEGORY = 13;
export const OTHER_CATEGORY = 16;
const NUT_AND_OLIVE_CATEGORIES = [5, 6];

/** What a plant is grown from, by product id, with the word that follows the plant's name. */
export const GROWN_FROM = { tohum: "tohumu", fide: "fidesi", fidan: "fidanı" };

const spellingsOf = (variety) => variety.split("/").map((spelling) => spelling.trim());

function entryOf(type, row) {
  return {
    type,
    id: row.id,
    name: row.name,
    otherNames: [...row.also, ...row.only],
    narrowNames: row.only,
    categoryId: row.category ? Number(row.category) : undefined,
    coversCategoryId: row.covers ? Number(row.covers) : undefined,
    groups: row.groups.map(slugOf).filter((id) => id !== row.id),
    units: row.units,
    picture: row.picture,
    varieties: row.varieties.map(spellingsOf),
    types: row.types.map(spellingsOf),
    grownFrom: row.grown,
    isMinor: row.minor === "yes",
    where: row.where,
  };
}

export const grownId = (plantId, formId) => `${plantId}-${slugOf(GROWN_FROM[formId])}`;

/** "Domates fidesi", made from "Domates" and "Fide". */
function grownProduct(plant, form) {
  // Nurseries count walnut and olive among fruit trees.
  const isFruitTree = form.id === "fidan" && NUT_AND_OLIVE_CATEGORIES.includes(plant.categoryId);
  const kinds = isFruitTree ? [...plant.groups, "meyve"] : plant.groups;
  return {
    ...form,
    id: grownId(plant.id, form.id),
    name: `${plant.name} ${GROWN_FROM[form.id]}`,
    otherNames: [],
    groups: [form.id, ...new Set(kinds.map((id) => grownId(id, form.id)))],
    types: [],
    plantId: plant.id,
    where: plant.where,
  };
}

/** The products that have a line of their own. */
export const LISTED_PRODUCTS = readProductRows().map((row) => entryOf("product", row));

const byId = new Map(LISTED_PRODUCTS.map((product) => [product.id, product]));

for (const plant of LISTED_PRODUCTS) {
  for (const formId of plant.grownFrom) {
    if (!(formId in GROWN_FROM)) throw new Error(`${plant.where}: "grown" takes tohum, fide or fidan.`);
    const product = grownProduct(plant, byId.get(formId));
    if (!byId.has(product.id)) byId.set(product.id, product);
  }
}

/** Every product, as `{ id, name, categoryId, units, groups, picture, … }`. The usual unit is first. */
export const PRODUCTS = [...byId.values()];

export const productOf = (id) => byId.get(id);

export const GROUPS = readRows("groups.txt").map((row) => entryOf("group", row));

/** Experts' professions and work, each with the id of its service category. */
export const EXPERT_TERMS = readRows("experts.txt").map((row) => entryOf("expertise", row));

export const SYNONYMS = readRows("same-words.txt").map((row) => entryOf("synonym", row));
