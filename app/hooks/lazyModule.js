import { useEffect, useState } from "react";

import { onDemand } from "#/device/release";

/**
 * A module outside the first script. `load` fetches it ahead of need, and `useModule` returns it once it
 * has arrived. Not React.lazy, which remembers a failed load for good and so would defeat "try again".
 */
export function lazyModule(importModule) {
  let loaded = null;

  async function load() {
    loaded = await onDemand(importModule());
  }

  function useModule() {
    const [, setOutcome] = useState();
    const [wasMissing] = useState(!loaded);
    useEffect(() => {
      if (!wasMissing) return;
      load().then(
        () => setOutcome("loaded"),
        (error) =>
          setOutcome(() => {
            throw error;
          }),
      );
    }, [wasMissing]);
    return loaded;
  }

  return { load, useModule };
}
