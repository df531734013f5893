import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { listenForKeys } from "#/device/shortcuts";

/** Runs `actions`, by the names of their keys, while the screen is in view. */
export function useShortcuts(actions, isOn = true) {
  const isActive = useIsFocused() && isOn;
  const onKey = useEffectEvent((name) => {
    actions[name]?.();
    return name in actions;
  });
  useEffect(() => (isActive ? listenForKeys((name) => onKey(name)) : undefined), [isActive]);
}
