import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { Platform } from "react-native";

import { confirm } from "../stores/messages";
import { COMMON } from "../text/common";

/** For a form without a draft: asks before its unsaved changes are left behind. */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();

  usePreventRemove(hasChanges, async ({ data }) => {
    if (await confirm({ ...COMMON.leaveUnsaved, isDestructive: true })) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!hasChanges || Platform.OS !== "web") return undefined;
    const ask = (event) => event.preventDefault();
    window.addEventListener("beforeunload", ask);
    return () => window.removeEventListener("beforeunload", ask);
  }, [hasChanges]);
}
