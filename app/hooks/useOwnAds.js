import { useQuery } from "@tanstack/react-query";

import { adsApi } from "#/api/ads";
import { queryClient, refetch } from "#/api/cache";
import { saveChanges } from "#/api/changes";
import { confirm, toast } from "#/stores/messages";
import { priceWithUnit } from "#/text/ads";
import { OWN_ADS } from "#/text/ownAds";

import { useAction } from "./useAction";
import { updateCards } from "./useAds";
import { usePagedList } from "./usePagedList";

const OUTDATED = ["ads", "profiles"];

export const useOwnAdList = (status) => usePagedList(["ads", "own"], adsApi.listOwn, { status });

/** How many of the own ads are active, sold, expired and hidden. */
export const useOwnAdCounts = (options) =>
  useQuery({ queryKey: ["ads", "counts"], queryFn: adsApi.summariseOwn, ...options });

function adopt(ad) {
  queryClient.setQueryData(["ads", "one", ad.id], updateCards(ad));
  refetch(...OUTDATED);
  return ad;
}

export const publishAd = (ad) => adsApi.publish(ad).then(adopt);
export const changeAd = (changes) => adsApi.change(changes).then(adopt);

/** Never from the cache: a price list must start from today's prices. */
export const useAdsOnSale = () =>
  useQuery({
    queryKey: ["ads", "onSale"],
    queryFn: adsApi.listAllOwnActive,
    gcTime: 0,
    meta: { isPrivate: true },
  });

/** Saves, all or none, those of the `prices` by ad id that differ from the `ads` that the user saw. */
export async function changePrices(ads, prices) {
  const base = Object.fromEntries(ads.map(({ id, price }) => [id, price]));
  function describe(adId) {
    const { title, unit } = ads.find(({ id }) => id === adId);
    return { label: title, format: (price) => priceWithUnit({ price, unit }) };
  }
  try {
    const { items } = await saveChanges({
      id: "prices",
      base,
      values: prices,
      describe,
      send: adsApi.changePrices,
    });
    return items.map(updateCards);
  } finally {
    refetch("ads");
  }
}

/** What an owner does to an ad with one tap. Each takes the ad's id. */
export function useAdActions({ onRemoved } = {}) {
  const renew = useAction((id) => adsApi.renew(id).then(adopt), {
    onSuccess: () => toast(OWN_ADS.done.renewed),
  });

  const markSold = useAction((id) => adsApi.markSold(id).then(adopt), {
    onSuccess: ({ id }) =>
      toast(OWN_ADS.done.sold, { action: { label: OWN_ADS.undo, onPress: () => renew.mutate(id) } }),
  });

  const remove = useAction(adsApi.remove, {
    refetches: ["profiles"],
    onSuccess(_answer, id) {
      // Its own page is about to close, and would flash "not found" first.
      queryClient.invalidateQueries({
        queryKey: ["ads"],
        predicate: ({ queryKey }) => !queryKey.includes(id),
      });
      toast(OWN_ADS.done.removed);
      onRemoved?.();
    },
  });

  return {
    renew: renew.mutate,
    markSold: markSold.mutate,
    remove: async (id) =>
      (await confirm({ ...OWN_ADS.removeQuestion, isDestructive: true })) && remove.mutate(id),
    isPending: [renew, markSold, remove].some((action) => action.isPending),
  };
}

export const useRenewAllAds = () =>
  useAction(adsApi.renewAll, {
    refetches: OUTDATED,
    onSuccess: (outcome) => toast(OWN_ADS.done.renewedAll(outcome)),
  });
