import { v4 as uuid } from "uuid";

import { DEVICE_KIND } from "#/device/deviceKind";
import { isOnline } from "#/stores/connection";
import { draftStore } from "#/stores/drafts";
import { isLeaving, useSession } from "#/stores/session";

import { allPages, api, path } from "./client";
import { createDraftEngine } from "./draftEngine";
import { uploadPhoto } from "./uploads";

export const draftEngine = createDraftEngine({
  drafts: draftStore,
  account: {
    list: () => allPages("/me/drafts"),
    save: (id, draft) => api.put(path`/me/drafts/${id}`, draft),
    discard: (id, revision) => api.delete(path`/me/drafts/${id}?revision=${revision}`),
  },
  upload: uploadPhoto,
  session() {
    const { token, profile } = useSession.getState();
    return { ownerId: profile?.id, canSync: Boolean(token) && !isLeaving() && isOnline() };
  },
  wait: (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds)),
  writer: uuid(),
  device: DEVICE_KIND,
});
