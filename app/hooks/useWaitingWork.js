import { useQuery } from "@tanstack/react-query";
import { isModerator } from "@tarim-agi/rules/permissions";
import { MINUTE } from "@tarim-agi/rules/time";

import { api } from "#/api/client";
import { KEYS } from "#/api/keys";
import { useOwnProfile } from "#/stores/session";

// Apart from useModeration.js, since the first screen needs this and nothing else of moderation.

export const QUEUE_SIZES = {
  queryKey: KEYS.moderation.named("summary"),
  queryFn: () => api.get("/moderation/summary"),
  meta: { isPrivate: true },
};

/** How many decisions wait for this user: none unless they moderate. Other deletions run by themselves. */
export function useWaitingCount() {
  const enabled = isModerator(useOwnProfile());
  const { data: sizes } = useQuery({ ...QUEUE_SIZES, enabled, refetchInterval: MINUTE });
  return enabled && sizes ? sizes.verificationRequests + sizes.reports + sizes.earlyDeletions : 0;
}
