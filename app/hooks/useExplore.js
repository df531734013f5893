import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { MINUTE } from "@tarim-agi/rules/time";

import { exploreApi } from "#/api/explore";
import { profilesApi } from "#/api/profiles";
import { onDemand } from "#/device/release";
import { MAP } from "#/text/explore";

import { usePagedList } from "./usePagedList";

export const usePins = (query) =>
  useQuery({
    queryKey: ["profiles", "pins", query],
    queryFn: () => exploreApi.pins(query),
    placeholderData: keepPreviousData,
    // Each drag makes a new answer, and they would crowd the pages that are kept for offline use.
    gcTime: MINUTE,
  });

/** Farmers and Experts, nearest to `near` first. */
export const useNearbyPeople = (query) => usePagedList(["profiles", "nearby"], profilesApi.list, query);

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
    queryKey: ["mapLibrary", name],
    queryFn: () => onDemand(load()).catch((cause) => Promise.reject(new Error(MAP.failed, { cause }))),
    ...MAP_PART,
  });

export const useMapStyle = (scheme, token) =>
  useQuery({
    queryKey: ["mapStyle", scheme],
    queryFn: () => exploreApi.mapStyle(scheme, token),
    ...MAP_PART,
  });
