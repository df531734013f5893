import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { watchNetwork } from "#/device/network";
import { isOnline, useConnection } from "#/stores/connection";

import { api } from "./client";

const PROBE_WAITS_MS = [1000, 2000, 4000, 8000, 15_000];

/** Any response marks the server as reachable again. */
export const probeServer = () => api.get("/health").catch(() => {});

/** Keeps the connection store true, and fetching in step with it. Returns a function that stops. */
export function watchConnection() {
  let timer;
  function probeUntilReached(attempt = 0) {
    clearTimeout(timer);
    const { hasNetwork, reachesServer } = useConnection.getState();
    if (!hasNetwork || reachesServer) return;
    timer = setTimeout(
      () => probeServer().then(() => probeUntilReached(attempt + 1)),
      PROBE_WAITS_MS[attempt] ?? PROBE_WAITS_MS.at(-1),
    );
  }

  // The library's own listener knows only the browser's events.
  onlineManager.setEventListener(() => undefined);
  const stops = [
    useConnection.subscribe((state, before) => {
      onlineManager.setOnline(isOnline(state));
      if (state.hasNetwork !== before.hasNetwork || state.reachesServer !== before.reachesServer)
        probeUntilReached();
    }),
    watchNetwork((hasNetwork) => useConnection.setState({ hasNetwork })),
  ];
  const appState = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  );

  return () => {
    clearTimeout(timer);
    appState.remove();
    stops.forEach((stop) => stop());
  };
}
