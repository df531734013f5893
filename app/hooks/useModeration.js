import { useQuery } from "@tanstack/react-query";

import { dropListed, refetch } from "#/api/cache";
import { ALL_CONTENT, KEYS } from "#/api/keys";
import { DECISION_CALLS, MODERATION_LISTS, moderationApi } from "#/api/moderation";
import { toast } from "#/stores/messages";
import { useOwnProfile } from "#/stores/session";
import { describeOutcome } from "#/text/decisions";

import { showFailure } from "./useAction";
import { usePagedList } from "./usePagedList";
import { useScreenQuery } from "./useScreenQuery";
import { QUEUE_SIZES } from "./useWaitingWork";

// Nothing that a moderator reads is kept on the device.
const PRIVATE = { meta: { isPrivate: true } };

/** The size of each queue, under its list's name. */
export const useQueueSizes = () => useScreenQuery(QUEUE_SIZES);

export const useOverview = () =>
  useScreenQuery({
    queryKey: KEYS.moderation.named("overview"),
    queryFn: moderationApi.readOverview,
    ...PRIVATE,
  });

export const useModeratedItem = (target) =>
  useScreenQuery({
    queryKey: KEYS.moderation.named("item", target),
    queryFn: () => moderationApi.readItem(target),
    ...PRIVATE,
  });

export const useModerationList = (name, query) =>
  usePagedList(KEYS.moderation.named(name), MODERATION_LISTS[name], query, PRIVATE);

export const useVerificationCase = (id) =>
  useQuery({
    queryKey: KEYS.moderation.named("verificationRequest", id),
    queryFn: () => moderationApi.readVerificationRequest(id),
    ...PRIVATE,
  });

/** The application that has waited longest after this one, leaving out the moderator's own. */
export function useNextApplication({ id, createdAt }) {
  const ownId = useOwnProfile().id;
  return useModerationList("verificationRequests").items?.find(
    (other) => other.createdAt >= createdAt && other.id !== id && other.profileId !== ownId,
  );
}

// After these the case is gone from its list. It leaves at once, since a long queue is slow to fetch again.
const CLOSING = ["approve", "reject", "uphold", "dismiss", "upholdAll", "dismissAll", "undo", "erase"];

/** Carries out one of `DECISIONS`. If someone else was first, it says so and the case leaves the screen. */
export async function decide(name, subject, why) {
  try {
    toast(describeOutcome(name, await DECISION_CALLS[name](subject, why)));
  } catch (error) {
    if (error.code === "name_changed") refetch(KEYS.moderation.all);
    if (error.status !== 404 && !["already_decided", "not_verified"].includes(error.code)) throw error;
    showFailure(error);
  }
  if (CLOSING.includes(name))
    for (const id of subject.ids ?? [subject.id]) dropListed(KEYS.moderation.all, id);
  refetch(KEYS.moderation.all, ...ALL_CONTENT);
}
