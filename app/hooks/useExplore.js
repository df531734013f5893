import { hashKey, useQuery } from "@tanstack/react-query";
import { MINUTE } from "@tarim-agi/rules/time";

import { exploreApi } from "#/api/explore";
import { KEYS } from "#/api/keys";
import { profilesApi } from "#/api/profiles";
import { onDemand } from "#/device/release";
import { MAP } from "#/text/explore";

import { usePagedList } from "./usePagedList";
import { useScreenQuery } from "./useScreenQuery";

/** The server's pins, with the `bounds` that they were counted in. */
export const usePins = (filters, bounds) =>
  useScreenQuery({
    queryKey: KEYS.profiles.named("pins", filters, bounds),
    queryFn: async () => ({ ...(await exploreApi.pins({ ...filters, bounds })), bounds }),
    // The pins stay while the map moves, but those of other filters would pass for these.
    placeholderData: (pins, query) =>
      hashKey([query?.queryKey.at(-2)]) === hashKey([filters]) ? pins : undefined,
    // Each drag makes a new response, and they would crowd the pages that are kept for offline use.
    gcTime: MINUTE,
  });

/** Farmers and Experts, nearest to `near` first. */
export const useNearbyPeople = (query) =>
  usePagedList(KEYS.profiles.named("nearby"), profilesApi.list, query);

// A map's parts load once, fail at once when offline, and are not kept among the pages.
const MAP_PART = {
  networkMode: "always",
  staleTime: Infinity,
  structuralSharing: false,
  meta: { isPrivate: true },
};

/** A map's library, which `load` imports on demand, as a query with its loading and failed states. */
export const useMapLibrary = (name, load) =>
  useQuery({
    queryKey: KEYS.map.named("library", name),
    queryFn: () => onDemand(load()).catch((cause) => Promise.reject(new Error(MAP.failed, { cause }))),
    ...MAP_PART,
  });

export const useMapStyle = (scheme, token) =>
  useQuery({
    queryKey: KEYS.map.named("style", scheme),
    queryFn: () => exploreApi.mapStyle(scheme, token),
    ...MAP_PART,
  });
