import { useQuery, useQueryClient } from "@tanstack/react-query";

import { accountApi } from "#/api/account";
import { KEYS } from "#/api/keys";
import { adoptProfile } from "#/api/session";
import { notificationTray } from "#/device/notificationTray";
import { useOwnProfile } from "#/stores/session";

import { useAction } from "./useAction";

const PERMISSION_KEY = KEYS.device.named("pushPermission");

/** The device's permission. It is read again whenever the user comes back, as from the system's settings. */
export function usePushPermission() {
  const client = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: notificationTray.permission,
    networkMode: "always",
    meta: { isPrivate: true },
  });
  const ask = async () => client.setQueryData(PERMISSION_KEY, await notificationTray.askPermission());
  return { permission, ask };
}

/** Whether the account wants pushes of a kind. */
export function usePushToggle(kind) {
  const isSavedOn = !useOwnProfile().mutedPushes.includes(kind);

  async function save(isOn) {
    const [from, to] = isOn ? [[kind], []] : [[], [kind]];
    adoptProfile(await accountApi.change({ mutedPushes: to, base: { mutedPushes: from } }));
  }
  // Quick taps wait for one another, so that the last response is the newest.
  const { mutate, isPending, variables } = useAction(save, { scope: { id: "mutedPushes" } });

  const isOn = isPending ? variables : isSavedOn;
  return { isOn, toggle: () => mutate(!isOn) };
}
