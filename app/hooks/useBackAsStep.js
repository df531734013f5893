import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

// What Android's Back button and the browser's ask of the navigator.
const BACK_ACTIONS = ["GO_BACK", "RESET"];

/** While `isOn`, the system's Back steps back through the form instead of leaving it. */
export function useBackAsStep(isOn, stepBack) {
  const navigation = useNavigation();
  const onLeaving = useEffectEvent((event) => {
    if (!isOn || !navigation.isFocused() || !BACK_ACTIONS.includes(event.data.action.type)) return;
    event.preventDefault();
    stepBack();
  });
  useEffect(() => navigation.addListener("beforeRemove", (event) => onLeaving(event)), [navigation]);
}
