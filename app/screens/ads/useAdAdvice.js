import { AD_FIELDS } from "@tarim-agi/rules/adFields";
import { withRent } from "@tarim-agi/rules/adTerms";
import { isSameValue } from "@tarim-agi/rules/changes";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { usePriceCheck } from "#/hooks/usePriceCheck";
import { useGoingPrice, useProposal } from "#/hooks/useProducts";

const valuesOf = ({ product, unit, pack, isForRent }) => ({
  categoryId: product.categoryId,
  unit,
  pack: pack && AD_FIELDS.pack.toTyped(pack),
  isForRent,
});

// A price was typed for the unit that stood beside it, so nothing proposed may change what it buys.
const PRICED = ["unit", "pack", "terms"];

/**
 * What the editor knows about an ad's product. The category, unit, pack and rent follow what is typed
 * as the title, until the seller sets them. Use `field(name)` in place of the form's own.
 */
export function useAdAdvice(form, { isEdit }) {
  const { title, productId, categoryId, terms } = form.values;
  const [settled, setSettled] = useState(isEdit ? PRICED : []);
  const { proposal, product, isLoading } = useProposal({
    title,
    product: productId,
    category: settled.includes("categoryId") ? categoryId : null,
  });
  const perKg = useGoingPrice(product?.id);

  // A draft or a copy keeps its values until its title, as typed here, proposes others than it did.
  const typedTitle = useRef(null);
  const proposedBefore = useRef({});
  const isChosen = useRef(false);
  const follow = useEffectEvent(() => {
    isChosen.current = proposal.isChosen;
    if (typedTitle.current === title && productId && proposal.product?.id !== productId)
      form.set("productId", null);
    if (!proposal.product) return;

    const [proposed, before] = [valuesOf(proposal), proposedBefore.current];
    proposedBefore.current = proposed;
    if (typedTitle.current !== title) return;

    const differs = (name) => !isSameValue(proposed[name], before[name]);
    const follows = (name) => !settled.includes(name);
    if (differs("categoryId") && follows("categoryId")) form.set("categoryId", proposed.categoryId);
    if (differs("isForRent") && follows("terms")) form.set("terms", withRent(terms, proposed.isForRent));
    if (["unit", "pack"].some(differs) && ["unit", "pack"].every(follows)) {
      form.set("unit", proposed.unit);
      form.set("pack", proposed.pack);
    }
  });
  useEffect(() => {
    if (proposal) follow();
  }, [proposal]);

  function change(name, value) {
    if (name === "title" && !isChosen.current) form.set("productId", null);
    if (["title", "productId"].includes(name)) typedTitle.current = name === "title" ? value : title;
    const names = name === "price" ? PRICED : [name];
    if (names.some((each) => !settled.includes(each))) setSettled([...settled, ...names]);
    form.set(name, value);
  }

  const findSlip = usePriceCheck(() => ({ product, perKg, earlier: form.values.base }));
  const field = (name) => ({ ...form.field(name), onChange: (value) => change(name, value) });
  return { product, perKg, isLoading, field, findSlip };
}
