import { useFocusEffect } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { patchCached } from "#/api/cache";
import { KEYS } from "#/api/keys";
import { profilesApi } from "#/api/profiles";
import { refreshProfile } from "#/api/session";
import { useOwnProfile, useSession } from "#/stores/session";

import { useAction } from "./useAction";
import { useRecord, useScreenQuery } from "./useScreenQuery";

/** A public profile, with its counts and whether the viewer follows it. */
export const useProfile = (id) => useRecord(KEYS.profiles, profilesApi.read, id);

/** A seller's `adCount` and `followerCount`. For a visitor, the server's page of an ad brings just these. */
export function useSellerFigures(id) {
  const queryKey = useOwnProfile() ? KEYS.profiles.one(id) : KEYS.profiles.named("figures", id);
  return useScreenQuery({ queryKey, queryFn: () => profilesApi.read(id), enabled: Boolean(id) }).data;
}

/** A profile once some screen has fetched it. */
export const useCachedProfile = (id) =>
  useQuery({ queryKey: KEYS.profiles.one(id), queryFn: () => profilesApi.read(id), enabled: false }).data;

export function refreshOwnProfile() {
  // The device's copy serves until the next try.
  if (useSession.getState().token) refreshProfile().catch(() => {});
}

/** The own profile, read again whenever the screen comes into view: another device may have changed it. */
export function useFreshOwnProfile() {
  useFocusEffect(refreshOwnProfile);
  return useOwnProfile();
}

/** `mutate(true)` follows and `mutate(false)` stops. */
export function useSetFollowing(id) {
  return useAction((isFollowed) => (isFollowed ? profilesApi.follow(id) : profilesApi.unfollow(id)), {
    refetches: [KEYS.profiles.all],
    onSuccess: (_response, isFollowed) => patchCached(KEYS.profiles.all, id, { isFollowed }),
  });
}

/** The person that `reload` returns, as a query that is never kept. Its data is null if there is none. */
export const useReloadedPerson = (id, reload) =>
  useScreenQuery({
    queryKey: KEYS.device.named("person", id),
    queryFn: async () => (await reload()) ?? null,
    gcTime: 0,
    meta: { isPrivate: true },
  });
