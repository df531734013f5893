import { patchCached } from "#/api/cache";
import { ALL_CONTENT, KEYS } from "#/api/keys";
import { trustApi } from "#/api/trust";
import { confirm, toast } from "#/stores/messages";
import { BLOCKING } from "#/text/blocking";

import { useAction } from "./useAction";
import { usePagedList } from "./usePagedList";

export const useBlockedPeople = () => usePagedList(KEYS.profiles.named("blocked"), trustApi.listBlocked);

/** `block()` asks first, and `unblock()` does not. Both need an account. */
export function useBlocking({ id, displayName }) {
  const { mutate, isPending } = useAction((isBlocked) => trustApi[isBlocked ? "block" : "unblock"](id), {
    refetches: [KEYS.notifications.all, ...ALL_CONTENT],
    onSuccess(_response, isBlocked) {
      patchCached(KEYS.profiles.all, id, { isBlocked });
      toast(isBlocked ? BLOCKING.blocked : BLOCKING.unblocked);
    },
  });

  return {
    block: async () =>
      (await confirm({ ...BLOCKING.question(displayName), isDestructive: true })) && mutate(true),
    unblock: () => mutate(false),
    isPending,
  };
}
