import { roundPoint } from "@tarim-agi/rules/distance";
import { create } from "zustand";

import { locationProblem, readPosition } from "../device/location";

const FIX_TIMEOUT_MS = 8000;

/** The device's rounded point, in memory only. `problem` is unasked, denied, blocked, off or silent. */
export const useViewerLocation = create(() => ({ point: null, problem: null, isLocating: false }));

/** Answers `{ point }` or `{ problem }`. `onLateFix` hears of a point that comes after the time limit. */
export async function findPosition({ mayAsk = true, isExact = false, onLateFix } = {}) {
  const problem = await locationProblem(mayAsk);
  if (problem) return { problem };

  const reading = readPosition({ isExact });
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
  useViewerLocation.setState({ point: point ? roundPoint(point) : null, problem, isLocating: false });
}

export async function locateViewer({ mayAsk }) {
  useViewerLocation.setState({ isLocating: true });
  settle(await findPosition({ mayAsk, onLateFix: settle }));
}
