import { useEffect, useEffectEvent } from "react";
import { create } from "zustand";

/** The sheets, dialogs and galleries that the browser's Back can close, each `{ close }`. The last is on top. */
export const useOverlays = create(() => []);

export function useClosingOnBack(isOn, onClose) {
  const close = useEffectEvent(() => onClose());
  useEffect(() => {
    if (!isOn) return undefined;
    const overlay = { close: () => close() };
    useOverlays.setState((open) => [...open, overlay], true);
    return () => useOverlays.setState((open) => open.filter((other) => other !== overlay), true);
  }, [isOn]);
}
