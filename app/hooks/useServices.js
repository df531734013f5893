import { useQuery } from "@tanstack/react-query";

import { findCached, patchCached, queryClient, refetch } from "#/api/cache";
import { servicesApi } from "#/api/services";
import { confirm, toast } from "#/stores/messages";
import { OWN_SERVICES } from "#/text/services";

import { useAction } from "./useAction";
import { usePagedList, usePlaceholder } from "./usePagedList";

const OUTDATED = ["services", "profiles"];

export const useServiceList = (query, options) =>
  usePagedList(["services", "list"], servicesApi.list, query, {
    placeholderData: usePlaceholder(),
    ...options,
  });

/** The own services in every status. All that an expert may have fit on the first page. */
export const useOwnServices = () => usePagedList(["services", "own"], servicesApi.listOwn);

/** One service. A list's copy shows at once, and also opens offline; the phone comes with the service itself. */
export function useService(id) {
  return useQuery({
    queryKey: ["services", "one", id],
    queryFn: () => servicesApi.read(id),
    placeholderData: () => findCached("services", id),
    enabled: Boolean(id),
  });
}

function adopt(service) {
  patchCached("services", service.id, service);
  queryClient.setQueryData(["services", "one", service.id], service);
  refetch(...OUTDATED);
  return service;
}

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
    refetches: OUTDATED,
    onSuccess() {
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
