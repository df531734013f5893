import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

import { confirm } from "#/stores/messages";
import { COMMON } from "#/text/common";

import { useGoBack } from "./useNavigationActions";

/**
 * For a form without a draft: asks before its unsaved changes are left behind. Returns a function
 * that goes back without asking, for when they have been saved.
 */
export function useLeaveGuard(isDirty) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [isSaved, setIsSaved] = useState(false);
  const hasChanges = isDirty && !isSaved;

  usePreventRemove(hasChanges, async ({ data }) => {
    const question = { ...COMMON.leaveUnsaved, isDestructive: true, isAboutLeaving: true };
    if (await confirm(question)) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!hasChanges || Platform.OS !== "web") return undefined;
    const ask = (event) => event.preventDefault();
    window.addEventListener("beforeunload", ask);
    return () => window.removeEventListener("beforeunload", ask);
  }, [hasChanges]);

  // After a render, by when the guard has stood down.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved, goBack]);
  return () => setIsSaved(true);
}
