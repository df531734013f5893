import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 500;

/**
 * True for a moment after one of `targets`, the ids of what can be tapped, gives its place to another or
 * to nothing. The second tap of a double tap would hit the newcomer. A new `resetKey` starts afresh.
 */
export function useTapPause(targets, resetKey) {
  const layout = targets.join();
  const [last, setLast] = useState({ layout, resetKey, isPaused: false });
  if (layout !== last.layout || resetKey !== last.resetKey) {
    const isPaused = resetKey === last.resetKey && (last.isPaused || !layout.startsWith(last.layout));
    setLast({ layout, resetKey, isPaused });
  }

  useEffect(() => {
    if (!last.isPaused) return undefined;
    const timer = setTimeout(() => setLast({ ...last, isPaused: false }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [last]);
  return last.isPaused;
}
