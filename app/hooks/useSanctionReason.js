import { KEYS } from "#/api/keys";
import { trustApi } from "#/api/trust";
import { STANDING } from "#/text/standing";

import { useScreenQuery } from "./useScreenQuery";

const SANCTION_KINDS = { moderator: "hiding", suspension: "suspension" };

/** Returns `reasonFor(cause)`: the sentence that tells an owner why a moderator hid this item, if one did. */
export function useSanctionReason({ id, hiddenCauses = [] }) {
  const { data } = useScreenQuery({
    queryKey: KEYS.notifications.named("sanctions"),
    queryFn: trustApi.listSanctions,
    enabled: hiddenCauses.some((cause) => cause in SANCTION_KINDS),
  });

  return (cause) => {
    const sanction = data?.find(({ targetId, kind }) => targetId === id && kind === SANCTION_KINDS[cause]);
    return sanction && STANDING.reason(sanction.reason);
  };
}
