import { doubtAbout } from "@tarim-agi/rules/adDoubts";
import { isSameValue } from "@tarim-agi/rules/changes";
import { useRef } from "react";

import { confirm } from "#/stores/messages";
import { questionAbout } from "#/text/adEditor";

/**
 * Returns a function that asks, once, about an ad's price or unit if it looks like a slip, and resolves
 * to whether the ad may be saved. `known` is as `doubtAbout` takes it.
 */
export function usePriceCheck(known) {
  const accepted = useRef(null);

  return async (ad) => {
    const doubt = doubtAbout(ad, known);
    const question = doubt && questionAbout(doubt, ad, known);
    if (!question || isSameValue(question, accepted.current)) return true;
    const wantsToCorrect = (await confirm(question)) ?? true;
    if (!wantsToCorrect) accepted.current = question;
    return !wantsToCorrect;
  };
}
