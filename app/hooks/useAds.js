import { useQuery } from "@tanstack/react-query";
import { canPublishAds } from "@tarim-agi/rules/permissions";

import { adsApi } from "#/api/ads";
import { findCached, patchCached, patchListed, queryClient } from "#/api/cache";
import { useSession } from "#/stores/session";

import { useAction } from "./useAction";
import { pagedQuery, usePagedList, usePlaceholder } from "./usePagedList";

/** Whether to show "İlan ver": to farmers, and to visitors, who may be one. */
export const useIsOfferedPublishing = () => useSession(({ profile }) => !profile || canPublishAds(profile));

const LIST = ["ads", "list"];

export const prefetchNewestAds = () => queryClient.prefetchInfiniteQuery(pagedQuery(LIST, adsApi.list, {}));

export const useAdList = (query, options) =>
  usePagedList(LIST, adsApi.list, query, { placeholderData: usePlaceholder(), ...options });

export function useAdSummary(query, options) {
  return useQuery({
    queryKey: ["ads", "summary", query],
    queryFn: () => adsApi.summarise(query),
    placeholderData: usePlaceholder(),
    ...options,
  });
}

/** Brings an ad's cards up to date, so that going back to a list never shows an older price. */
export function updateCards(ad) {
  const { id, title, price, unit, photos, status } = ad;
  patchListed("ads", id, { title, price, unit, photos, status });
  return ad;
}

/** One ad. A list's copy shows at once, and also opens offline; the phone comes with the ad itself. */
export function useAd(id) {
  return useQuery({
    queryKey: ["ads", "one", id],
    queryFn: () => adsApi.read(id).then(updateCards),
    placeholderData: () => findCached("ads", id),
    enabled: Boolean(id),
  });
}

export const useFavourites = () => usePagedList(["ads", "favourites"], adsApi.listFavourites);

/** `mutate({ id, isFavourite })`. The heart answers at once, and turns back if the server refuses. */
export function useSetFavourite() {
  return useAction(adsApi.setFavourite, {
    // In turn, so that two quick taps end as the last one says.
    scope: { id: "favourites" },
    onMutate: ({ id, isFavourite }) => patchCached("ads", id, { isFavourite }),
    onError: (_error, { id, isFavourite }) => patchCached("ads", id, { isFavourite: !isFavourite }),
    // A fetch that was under way may have brought the old value back.
    onSuccess(_answer, { id, isFavourite }) {
      patchCached("ads", id, { isFavourite });
      queryClient.invalidateQueries({ queryKey: ["ads", "favourites"] });
    },
  });
}
