import { adStatus, expiresAt, hiddenCauses } from "@tarim-agi/rules/adLife";
import { toKurus, toLira } from "@tarim-agi/rules/money";
import { KILOGRAMS_IN } from "@tarim-agi/rules/units";

import { personOf } from "#server/profiles/person.js";

// Between an ad as the API has it and its row, where amounts are whole numbers.

export function toAdColumns({
  title,
  categoryId,
  description,
  price,
  unit,
  quantity = null,
  photos = [],
  provinceId,
  districtId,
}) {
  const priceKurus = toKurus(price);
  return {
    title,
    categoryId,
    description,
    priceKurus,
    tonKurus: unit in KILOGRAMS_IN ? priceKurus * (KILOGRAMS_IN.ton / KILOGRAMS_IN[unit]) : null,
    unit,
    quantityThousandths: quantity && Math.round(quantity * 1000),
    photos: JSON.stringify(photos),
    provinceId,
    districtId,
  };
}

// Times stay dates, which the serialiser writes faster than `toISOString` does.
export function toAd(row, now) {
  return {
    id: row.id,
    ownerId: row.ownerId,
    title: row.title,
    categoryId: row.categoryId,
    description: row.description,
    price: toLira(row.priceKurus),
    unit: row.unit,
    quantity: row.quantityThousandths && row.quantityThousandths / 1000,
    photos: JSON.parse(row.photos),
    provinceId: row.provinceId,
    districtId: row.districtId,
    status: adStatus(row, now),
    createdAt: new Date(row.createdAt),
    publishedAt: new Date(row.publishedAt),
    updatedAt: new Date(row.updatedAt),
    owner: personOf(row),
  };
}

export function toOwnAd(row, now) {
  return { ...toAd(row, now), hiddenCauses: hiddenCauses(row, now), expiresAt: new Date(expiresAt(row)) };
}
