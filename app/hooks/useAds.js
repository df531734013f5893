import { canPublishAds } from "@tarim-agi/rules/permissions";

import { adsApi } from "#/api/ads";
import { patchCached, refetch } from "#/api/cache";
import { KEYS } from "#/api/keys";
import { useSession } from "#/stores/session";

import { useAction } from "./useAction";
import { usePagedList, usePlaceholder } from "./usePagedList";
import { useRecord, useScreenQuery } from "./useScreenQuery";

/** Whether to show "İlan ver": to farmers, and to visitors, who may be one. */
export const useIsOfferedPublishing = () => useSession(({ profile }) => !profile || canPublishAds(profile));

const FAVOURITES = KEYS.ads.named("favourites");
const isActive = ({ status }) => status === "active";

export const useAdList = (query, options) =>
  usePagedList(KEYS.ads.list, adsApi.list, query, {
    belongs: isActive,
    placeholderData: usePlaceholder(),
    ...options,
  });

/** A seller's newest ads. They have a key of their own, since the server's page brings less than a full page. */
export const useSellerAds = (owner) =>
  usePagedList(KEYS.ads.named("ofSeller"), adsApi.list, { owner }, { belongs: isActive });

export function useAdSummary(query, options) {
  return useScreenQuery({
    queryKey: KEYS.ads.named("summary", query),
    queryFn: () => adsApi.summarise(query),
    placeholderData: usePlaceholder(),
    ...options,
  });
}

/** What the words of `query` may become, with counts. The last ones stay while the next are fetched. */
export function useAdSuggestions(query, { enabled }) {
  const { data } = useScreenQuery({
    queryKey: KEYS.ads.named("suggestions", query),
    queryFn: () => adsApi.suggest(query),
    placeholderData: usePlaceholder(),
    enabled: enabled && Boolean(query.q),
    meta: { isPrivate: true },
  });
  return data?.items ?? [];
}

/** One ad. The seller's phone comes only with the ad itself, not with a list's copy. */
export const useAd = (id) => useRecord(KEYS.ads, adsApi.read, id, { opensFromList: true });

/** Adds to the seller's totals. The buyer is on their way to a call, so a failure is not worth telling. */
export const countContact = (id) => adsApi.countContact(id).catch(() => {});

export const useFavourites = () => usePagedList(FAVOURITES, adsApi.listFavourites);

/** `mutate({ id, isFavourite })`. The heart turns at once, and turns back if the server refuses. */
export function useSetFavourite() {
  return useAction(adsApi.setFavourite, {
    // In turn, so that two quick taps end as the last one says.
    scope: { id: "favourites" },
    onMutate: ({ id, isFavourite }) => patchCached(KEYS.ads.all, id, { isFavourite }),
    onError: (_error, { id, isFavourite }) => patchCached(KEYS.ads.all, id, { isFavourite: !isFavourite }),
    // A fetch that was under way may have brought the old value back.
    onSuccess(_response, { id, isFavourite }) {
      patchCached(KEYS.ads.all, id, { isFavourite });
      refetch(FAVOURITES);
    },
  });
}
