import { adoptRecord, dropListed } from "#/api/cache";
import { KEYS } from "#/api/keys";
import { servicesApi } from "#/api/services";
import { confirm, toast } from "#/stores/messages";
import { OWN_SERVICES } from "#/text/services";

import { useAction } from "./useAction";
import { usePagedList, usePlaceholder } from "./usePagedList";
import { useRecord } from "./useScreenQuery";

const OWN = KEYS.services.named("own");
const isActive = ({ status }) => status === "active";

export const useServiceList = (query, options) =>
  usePagedList(KEYS.services.list, servicesApi.list, query, {
    belongs: isActive,
    placeholderData: usePlaceholder(),
    ...options,
  });

/** The own services in every status. All that an expert may have fit on the first page. */
export const useOwnServices = () => usePagedList(OWN, servicesApi.listOwn);

/** One service. The expert's phone comes only with the service itself, not with a list's copy. */
export const useService = (id) => useRecord(KEYS.services, servicesApi.read, id, { opensFromList: true });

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
