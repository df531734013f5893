import { doubtAbout } from "@tarim-agi/rules/adDoubts";
import { isSameValue } from "@tarim-agi/rules/changes";
import { useRef } from "react";

import { confirm } from "#/stores/messages";
import { questionAbout } from "#/text/adEditor";

/**
 * Returns a function that asks, once, about those of some ads whose price or unit looks like a slip. It
 * resolves to the first that the seller wants to correct, or null. `knownAbout(ad)` is for `doubtAbout`.
 */
export function usePriceCheck(knownAbout) {
  const accepted = useRef(null);

  return async (ads) => {
    const slips = ads.flatMap((ad) => {
      const known = knownAbout(ad);
      const doubt = doubtAbout(ad, known);
      return doubt ? { doubt, ad, known } : [];
    });
    const question = slips.length > 0 && questionAbout(slips);
    if (!question || isSameValue(question, accepted.current)) return null;
    if ((await confirm(question)) ?? true) return slips[0].ad;
    accepted.current = question;
    return null;
  };
}
