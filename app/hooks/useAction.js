import { useMutation } from "@tanstack/react-query";

import { refetch } from "#/api/cache";
import { offlineError } from "#/api/client";
import { feelError } from "#/device/haptics";
import { isOnline } from "#/stores/connection";
import { toast } from "#/stores/messages";

export function showFailure(error) {
  feelError();
  toast(error.message, { isProblem: true });
}

/**
 * A write made by a tap: `mutate(input)` runs it and `isPending` tells that it is under way.
 * A failure is shown, and `refetches` lists the query keys that it outdates.
 */
export function useAction(write, { refetches = [], onSuccess, onError, ...options } = {}) {
  return useMutation({
    ...options,
    mutationFn: (input) => (isOnline() ? write(input) : Promise.reject(offlineError())),
    onSuccess(...outcome) {
      refetch(...refetches);
      return onSuccess?.(...outcome);
    },
    onError(error, ...rest) {
      showFailure(error);
      onError?.(error, ...rest);
    },
  });
}
