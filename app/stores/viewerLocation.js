import { replaceEqualDeep } from "@tanstack/react-query";
import { roundPoint } from "@tarim-agi/rules/distance";
import { create } from "zustand";

import { locationProblem, readPosition } from "#/device/location";

const FIX_TIMEOUT_MS = 8000;

/** The device's rounded point, in memory only. `problem` is unasked, denied, blocked, off or silent. */
export const useViewerLocation = create(() => ({
  point: null,
  problem: null,
  isLocating: false,
  wasTried: false,
}));

/**
 * Returns `{ point }` or `{ problem }`. `onAllowed` is called when the wait for a point begins, and
 * `onLateFix` of one that comes after the time limit.
 */
export async function findPosition({ mayAsk = true, isExact = false, onAllowed, onLateFix } = {}) {
  const problem = await locationProblem(mayAsk);
  if (problem) return { problem };

  onAllowed?.();
  const reading = readPosition({ isExact, mayAsk });
  let timer;
  const silence = new Promise((resolve) => {
    timer = setTimeout(() => {
      resolve({ problem: "silent" });
      reading.then(onLateFix);
    }, FIX_TIMEOUT_MS);
  });
  return Promise.race([reading, silence]).finally(() => clearTimeout(timer));
}

function settle({ point, problem = null }) {
  // The same point keeps its identity, or the map would return to it.
  useViewerLocation.setState((last) => ({
    point: point ? replaceEqualDeep(last.point, roundPoint(point)) : null,
    problem,
    isLocating: false,
  }));
}

export async function locateViewer({ mayAsk }) {
  useViewerLocation.setState({ wasTried: true });
  const onAllowed = () => useViewerLocation.setState({ isLocating: true });
  settle(await findPosition({ mayAsk, onAllowed, onLateFix: settle }));
}

/** Follows a device that has moved. Its last point stays if no new one can be had. */
export async function relocateViewer() {
  if (!useViewerLocation.getState().point) return;
  const settleIfFound = (reading) => reading.point && settle(reading);
  settleIfFound(await findPosition({ mayAsk: false, onLateFix: settleIfFound }));
}
