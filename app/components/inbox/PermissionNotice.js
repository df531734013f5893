import { Linking, Platform } from "react-native";

import Notice from "#/components/ui/Notice";
import { usePushPermission } from "#/hooks/usePushSettings";
import { PUSH } from "#/text/inbox";

const LOOKS = {
  granted: { icon: "checkmark-circle" },
  unasked: { icon: "notifications-outline" },
  blocked: { icon: "notifications-off-outline", tone: "warning" },
  unsupported: { icon: "notifications-off-outline", tone: "muted" },
};

/** Whether this device may show notifications, with the reason to allow them. `onlyToAsk` hides any other standing. */
export default function PermissionNotice({ onlyToAsk, style }) {
  const { permission, ask } = usePushPermission();
  if (!permission || (onlyToAsk && permission !== "unasked")) return null;

  const actions = [
    permission === "unasked" && { label: PUSH.allow, onPress: ask },
    permission === "blocked" &&
      Platform.OS !== "web" && { label: PUSH.openSettings, onPress: () => Linking.openSettings() },
  ];
  return (
    <Notice
      {...LOOKS[permission]}
      {...PUSH.permission[permission]}
      actions={actions.filter(Boolean)}
      style={style}
    />
  );
}
