import { readRows } from "@tarim-agi/rules/catalogue/dataFiles";
import { productOf } from "@tarim-agi/rules/catalogue/products";
import { categoriesOfKind } from "@tarim-agi/rules/categories";
import { DISTRICTS, provinceOf, PROVINCES } from "@tarim-agi/rules/places";
import { accept, reject } from "@tarim-agi/rules/reading";
import { readProduct } from "@tarim-agi/rules/search/documents";

import { keyOf, wordsIn } from "./columns.js";

// Reads the cells that name what a form would offer in a list.

const CATEGORIES = categoriesOfKind("product");

const PROVINCE_BY_NAME = new Map([
  ...PROVINCES.flatMap(({ id, name }) => [name, id, `0${id}`].map((each) => [keyOf(each), id])),
  ...readRows("places.txt")
    .filter(({ provinces }) => provinces.length === 1)
    .flatMap(({ name, also, provinces }) =>
      [name, ...also].map((each) => [keyOf(each), Number(provinces[0])]),
    ),
]);

const DISTRICT_KEYS = DISTRICTS.map((district) => ({ ...district, key: keyOf(district.name) }));

const singularWords = (text) => wordsIn(text).map((word) => word.replace(/l[ae]r$/, ""));

/** Takes a category's name, a part of it that no other has, or a product. */
export function readCategory(cell) {
  const words = singularWords(cell);
  const partial = CATEGORIES.filter(({ name }) => words.every((word) => singularWords(name).includes(word)));
  const exact = partial.find(({ name }) => singularWords(name).length === words.length);
  const categoryId =
    exact?.id ?? (partial.length === 1 ? partial[0].id : productOf(readProduct(cell))?.categoryId);
  return categoryId
    ? accept({ categoryId })
    : reject(`“${cell}” adında bir kategori yok. Boş bırakırsanız başlığa göre seçilir.`);
}

export function readProvince(cell) {
  const provinceId = PROVINCE_BY_NAME.get(keyOf(cell));
  return provinceId ? accept({ provinceId }) : reject(`“${cell}” adında bir il yok.`);
}

/** Without `provinceId`, a name that several provinces have is looked for in the one of `home`. */
export function readDistrict(cell, provinceId, home) {
  const key = keyOf(cell);
  const named = DISTRICT_KEYS.filter((district) => district.key === key);
  const found =
    named.find((district) => district.provinceId === (provinceId ?? home.provinceId)) ??
    (!provinceId && named.length === 1 ? named[0] : undefined);
  if (found) return accept({ provinceId: found.provinceId, districtId: found.id });
  if (provinceId) return reject(`${provinceOf(provinceId).name} ilinde “${cell}” adında bir ilçe yok.`);
  return reject(
    named.length > 1 ? `“${cell}” birden çok ilde var. İlini de yazın.` : `“${cell}” adında bir ilçe yok.`,
  );
}
