import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { AD_LIMITS } from "@tarim-agi/rules/limits";
import { useEffect, useState } from "react";

import { adsApi } from "#/api/ads";
import { KEYS } from "#/api/keys";
import { productsApi } from "#/api/products";
import { CONFLICT, describeField } from "#/text/conflicts";

const TYPING_PAUSE_MS = 250;

// What is asked while typing is not worth keeping on the device.
const FLEETING = { gcTime: 60_000, meta: { isPrivate: true } };

const fitted = (title) => [...title.trim()].slice(0, AD_LIMITS.title.max).join("");

/** What the server reads in a title, once typing pauses. `proposal` is missing while it loads, and offline. */
export function useProposal({ title, product, category }) {
  const [asked, setAsked] = useState(title);
  useEffect(() => {
    const timer = setTimeout(setAsked, TYPING_PAUSE_MS, title);
    return () => clearTimeout(timer);
  }, [title]);

  const query = { title: fitted(asked), product, category };
  const { data, isFetching, isPlaceholderData } = useQuery({
    queryKey: KEYS.products.named("proposal", query),
    queryFn: () => productsApi.propose(query),
    enabled: Boolean(query.title || product),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
    ...FLEETING,
  });
  const isLoading = asked !== title || isFetching;
  const proposal = asked === title && !isPlaceholderData ? data : undefined;
  // The last product stays in view between keystrokes.
  return { proposal, product: (isLoading ? data : proposal)?.product, isLoading };
}

/** The catalogue's products for a search, which an ad with this title may sell. */
export function useProductSearch(q, title) {
  const query = { q, title: fitted(title) };
  return useQuery({
    queryKey: KEYS.products.named("search", query),
    queryFn: () => productsApi.search(query),
    enabled: Boolean(q),
    placeholderData: keepPreviousData,
    ...FLEETING,
  });
}

/** What a product's ads ask for a kilogram, if there are enough of them. */
export const useGoingPrice = (product) =>
  useQuery({
    queryKey: KEYS.products.named("goingPrice", product),
    queryFn: () => adsApi.summarise({ product }),
    enabled: Boolean(product),
    ...FLEETING,
  }).data?.perKg;

/** As `describeField`, with a product's name from the server, which alone has the catalogue. */
export function describeAdField(name) {
  const nameOf = async (product) =>
    (product && (await productsApi.propose({ product })).product?.name) ?? CONFLICT.productOfTitle;
  return { ...describeField(name), ...(name === "productId" && { format: nameOf }) };
}
