import { useQuery } from "@tanstack/react-query";

import { KEYS } from "#/api/keys";
import { readPrivateFile } from "#/api/privateFiles";
import { useSession } from "#/stores/session";

/** A document or a hidden photo, forgotten as soon as it leaves the screen. */
export const usePrivateFile = (url) =>
  useQuery({
    queryKey: KEYS.files.one(url),
    queryFn: () => readPrivateFile(url),
    enabled: useSession(({ token }) => Boolean(token && url)),
    staleTime: Infinity,
    gcTime: 0,
    meta: { isPrivate: true },
  });
