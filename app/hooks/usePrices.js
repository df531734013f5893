import { KEYS } from "#/api/keys";
import { pricesApi } from "#/api/prices";

import { usePagedList } from "./usePagedList";
import { useRecord } from "./useScreenQuery";

async function listWithIds() {
  const page = await pricesApi.list();
  return { ...page, items: page.items.map((price) => ({ ...price, id: price.productId })) };
}

/** The products that have a going price. `belongs(price)` narrows them. */
export const useGoingPrices = (belongs) => usePagedList(KEYS.prices.list, listWithIds, {}, { belongs });

export const useProductPrice = (productId) => useRecord(KEYS.prices, pricesApi.read, productId);
