import { CommonActions } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { useOverlays } from "#/stores/overlays";

const withEntry =
  (isWanted) =>
  ({ history: _before, ...state }) =>
    CommonActions.reset(
      isWanted ? { ...state, history: [...state.routes.map(({ key }) => key), "overlay"] } : state,
    );

/**
 * Gives whatever lies over a screen an entry in the browser's history, so that Back closes it and
 * stays on the screen. React Navigation keeps the browser in step with a navigator's `history`, as
 * it does for an open drawer; an entry pushed behind its back would upset its count.
 */
export default function OverlayHistory({ state, navigation }) {
  const topmost = useOverlays((open) => open.at(-1));
  const hasEntry = Boolean(state.history);
  const expectsEntry = useRef(false);

  useEffect(() => {
    const wentBack = expectsEntry.current && !hasEntry;
    expectsEntry.current = Boolean(topmost) && hasEntry;
    if (topmost && wentBack) topmost.close();
    else if (Boolean(topmost) !== hasEntry) navigation.dispatch(withEntry(Boolean(topmost)));
  }, [topmost, hasEntry, navigation]);

  return null;
}
