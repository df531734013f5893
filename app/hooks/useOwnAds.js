import { useQuery } from "@tanstack/react-query";
import { priceWithUnit, quantityWithUnit } from "@tarim-agi/rules/adWording";
import { cellsOf, readCellName, unitCellsOf } from "@tarim-agi/rules/priceList";
import { useCallback } from "react";

import { adsApi } from "#/api/ads";
import { adoptRecord, dropListed, refetch, updateCopies } from "#/api/cache";
import { saveChanges } from "#/api/changes";
import { KEYS } from "#/api/keys";
import { confirm, toast } from "#/stores/messages";
import { CONFLICT } from "#/text/conflicts";
import { OWN_ADS } from "#/text/ownAds";

import { useAction } from "./useAction";
import { usePagedList } from "./usePagedList";
import { useScreenQuery } from "./useScreenQuery";

const OWN = KEYS.ads.named("own");
const COUNTS = KEYS.ads.named("counts");

/** The own ads in one of `OWN_AD_GROUPS`. */
export function useOwnAdList(group) {
  const belongs = useCallback(({ status }) => status === (group === "expired" ? "hidden" : group), [group]);
  return usePagedList(OWN, adsApi.listOwn, { status: group }, { belongs });
}

/** How many of the own ads are active, sold, expired and hidden. */
export const useOwnAdCounts = (options) =>
  useScreenQuery({ queryKey: COUNTS, queryFn: adsApi.summariseOwn, ...options });

const adopt = (ad) => adoptRecord(KEYS.ads, ad);

export const publishAd = (ad) => adsApi.publish(ad).then(adopt);
export const changeAd = (changes) => adsApi.change(changes).then(adopt);

/** Never from the cache: a price list must start from today's prices. */
export const useAdsOnSale = () =>
  useQuery({
    queryKey: KEYS.ads.named("onSale"),
    queryFn: adsApi.listAllOwnActive,
    gcTime: 0,
    meta: { isPrivate: true },
  });

/** Saves, all or none, those `cells` of a price list that differ from the `ads` that the user saw. */
export async function changePrices(ads, cells) {
  function describe(name) {
    const { id, field } = readCellName(name);
    const ad = ads.find((each) => each.id === id);
    const withUnit = field === "price" ? priceWithUnit : quantityWithUnit;
    return {
      label: ad.title,
      format: (value) => (value === null ? CONFLICT.empty : withUnit({ ...ad, [field]: value })),
    };
  }
  function send({ base, ...changes }) {
    const changed = ads.filter(({ id }) => Object.keys(changes).some((name) => readCellName(name).id === id));
    return adsApi.changePrices({ ...changes, base: Object.assign(base, ...changed.map(unitCellsOf)) });
  }
  try {
    const { items } = await saveChanges({
      id: "prices",
      base: cellsOf(ads),
      values: cells,
      describe,
      send,
    });
    updateCopies(items);
    return items;
  } finally {
    refetch(KEYS.ads.all);
  }
}

/** What an owner does to an ad with one tap. Each takes the ad's id. */
export function useAdActions({ onRemoved } = {}) {
  const renew = useAction((id) => adsApi.renew(id).then(adopt), {
    onSuccess: () => toast(OWN_ADS.done.renewed),
  });

  const markSold = useAction((id) => adsApi.markSold(id).then(adopt), {
    onSuccess: ({ id, title }) =>
      toast(OWN_ADS.done.sold(title), { action: { label: OWN_ADS.undo, onPress: () => renew.mutate(id) } }),
  });

  const remove = useAction(adsApi.remove, {
    // Not the ad's own page, which is about to close and would flash "not found" first.
    refetches: [OWN, COUNTS],
    onSuccess(_response, id) {
      dropListed(KEYS.ads.all, id);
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
    refetches: [KEYS.ads.all],
    onSuccess: (outcome) => toast(OWN_ADS.done.renewedAll(outcome)),
  });
