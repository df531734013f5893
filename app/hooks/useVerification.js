import { useQuery } from "@tanstack/react-query";

import { refetch } from "#/api/cache";
import { KEYS } from "#/api/keys";
import { refreshProfile } from "#/api/session";
import { verificationApi } from "#/api/verification";
import { confirm, toast } from "#/stores/messages";
import { VERIFICATION } from "#/text/verification";

import { useAction } from "./useAction";

// The own profile holds the badge, so it is read along with the requests and the two never disagree.
async function readRequests() {
  const [requests] = await Promise.all([verificationApi.listOwn(), refreshProfile()]);
  return requests;
}

// A badge may be revoked after a later request has ended.
const changedAt = ({ revokedAt, reviewedAt, createdAt }) => Date.parse(revokedAt ?? reviewedAt ?? createdAt);

const latestOf = (requests) =>
  requests.find(({ status }) => status === "pending") ??
  [...requests].sort((a, b) => changedAt(b) - changedAt(a))[0];

/** `data.latest` is the own request that tells where an expert stands; there may be none. */
export const useOwnVerification = () =>
  useQuery({
    queryKey: KEYS.verification.named("own"),
    queryFn: readRequests,
    select: ({ items }) => ({ latest: latestOf(items) }),
  });

/** A refusal may mean that another device has applied meanwhile, so the standing is read again either way. */
export const applyForVerification = (request) =>
  verificationApi.apply(request).finally(() => refetch(KEYS.verification.all));

export function useCancelRequest(id) {
  const { mutate, isPending } = useAction(() => verificationApi.cancel(id), {
    onSuccess: () => toast(VERIFICATION.cancelled),
    onSettled: () => refetch(KEYS.verification.all),
  });
  const cancel = async () =>
    (await confirm({ ...VERIFICATION.cancelQuestion, isDestructive: true })) && mutate();
  return { cancel, isPending };
}
