import { MINUTE } from "@tarim-agi/rules/time";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** The time, renewed as each minute begins and when the app returns to the front. */
export function useNow() {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    let timer;
    function tick() {
      setNow(Date.now());
      schedule();
    }
    function schedule() {
      clearTimeout(timer);
      timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
    }
    schedule();
    const subscription = AppState.addEventListener("change", tick);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return now;
}
