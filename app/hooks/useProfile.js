import { useQuery } from "@tanstack/react-query";

import { patchCached } from "#/api/cache";
import { profilesApi } from "#/api/profiles";

import { useAction } from "./useAction";

/** A public profile, with its counts and whether the viewer follows it. */
export const useProfile = (id) =>
  useQuery({ queryKey: ["profiles", id], queryFn: () => profilesApi.read(id), enabled: Boolean(id) });

/** `mutate(true)` follows and `mutate(false)` stops. */
export function useSetFollowing(id) {
  return useAction((isFollowed) => (isFollowed ? profilesApi.follow(id) : profilesApi.unfollow(id)), {
    refetches: ["profiles"],
    onSuccess: (_answer, isFollowed) => patchCached("profiles", id, { isFollowed }),
  });
}
