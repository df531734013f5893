import { isAvailableIn, slotAt } from "@tarim-agi/rules/hours";
import { useEffect, useMemo } from "react";

import { adoptRecord, dropListed, queryClient } from "#/api/cache";
import { KEYS } from "#/api/keys";
import { servicesApi } from "#/api/services";
import { useIsOnline } from "#/stores/connection";
import { confirm, toast } from "#/stores/messages";
import { OWN_SERVICES, SERVICES } from "#/text/services";

import { useAction } from "./useAction";
import { useNow } from "./useNow";
import { usePagedList, usePlaceholder } from "./usePagedList";
import { useRecord } from "./useScreenQuery";

const OWN = KEYS.services.named("own");
const EXPERTS_TO_SCROLL = 10;
const isActive = ({ status }) => status === "active";

export const useServiceList = (query, options) =>
  usePagedList(KEYS.services.list, servicesApi.list, query, {
    belongs: isActive,
    placeholderData: usePlaceholder(),
    ...options,
  });

function groupByExpert(services) {
  const groups = new Map(services.map(({ ownerId }) => [ownerId, { id: ownerId, services: [] }]));
  for (const service of services) groups.get(service.ownerId).services.push(service);
  return [...groups.values()];
}

/** The directory as `{ id, services }` for each expert. With `availableNow`, one who has closed since drops out. */
export function useDirectory(query) {
  const list = useServiceList(query);
  const slot = slotAt(useNow());
  const { availableNow } = query;
  const items = useMemo(
    () =>
      list.items &&
      groupByExpert(list.items.filter(({ owner }) => !availableNow || isAvailableIn(owner, slot))),
    [list.items, availableNow, slot],
  );

  // A page may hold so few experts that there is nothing to scroll, which is what fetches the next.
  const { hasNextPage, fetchStatus, isError, isPlaceholderData, fetchNextPage } = list;
  const needsMore =
    items?.length < EXPERTS_TO_SCROLL &&
    hasNextPage &&
    fetchStatus === "idle" &&
    !isError &&
    !isPlaceholderData;
  useEffect(() => {
    if (needsMore) fetchNextPage();
  }, [needsMore, fetchNextPage, items]);

  return { ...list, items };
}

/** The own services in every status. All that an expert may have fit on the first page. */
export const useOwnServices = () => usePagedList(OWN, servicesApi.listOwn);

/** One service. The expert's phone comes only with the service itself, not with a list's copy. */
export const useService = (id) => useRecord(KEYS.services, servicesApi.read, id, { opensFromList: true });

/** The props of the `ContactButtons` for a service, whether it came from a list or by itself. */
export function useServiceContact(service) {
  const { id, owner, categoryId } = service;
  const queryKey = KEYS.services.one(id);
  // A call needs no internet, so a number that was fetched earlier serves offline.
  const lastFetched = !useIsOnline() && queryClient.getQueryData(queryKey)?.owner;

  return {
    person: { ...lastFetched, ...owner },
    categoryId,
    message: SERVICES.whatsAppMessage(service),
    // The user is on their way to a call, so a failure to count it is not worth telling.
    onContact: () => servicesApi.countContact(id).catch(() => {}),
    reload: () =>
      queryClient.fetchQuery({ queryKey, queryFn: () => servicesApi.read(id) }).then(
        (fresh) => fresh.owner,
        () => undefined,
      ),
  };
}

const adopt = (service) => adoptRecord(KEYS.services, service);

export const publishService = (service) => servicesApi.publish(service).then(adopt);
export const changeService = (changes) => servicesApi.change(changes).then(adopt);

/** What an owner does to a service with one tap. */
export function useServiceActions(id, { onRemoved } = {}) {
  const { done, removeQuestion } = OWN_SERVICES;
  const pause = useAction(() => servicesApi.pause(id).then(adopt), { onSuccess: () => toast(done.paused) });
  const resume = useAction(() => servicesApi.resume(id).then(adopt), {
    onSuccess: () => toast(done.resumed),
  });
  const remove = useAction(() => servicesApi.remove(id), {
    onSuccess() {
      dropListed(KEYS.services.all, id);
      toast(done.removed);
      onRemoved?.();
    },
  });

  return {
    pause: () => pause.mutate(),
    resume: () => resume.mutate(),
    remove: async () => (await confirm({ ...removeQuestion, isDestructive: true })) && remove.mutate(),
    isPending: [pause, resume, remove].some((action) => action.isPending),
  };
}
