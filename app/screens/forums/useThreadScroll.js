import { GAP } from "@tarim-agi/rules/metrics";
import { useRef } from "react";

/**
 * Brings into sight the reply that a link names, once, and each one that the reader sends. `listRef`
 * is for the list, and `propsOf(reply)` for a reply's card.
 */
export function useThreadScroll(linkedId) {
  const listRef = useRef(null);
  const linkedCard = useRef(null);
  const hasShownLinked = useRef(false);
  const sentId = useRef(null);
  const scroller = () => listRef.current?.getScrollResponder();
  const scrollToEnd = () => scroller()?.scrollToEnd({ animated: false });

  function showLinked() {
    if (hasShownLinked.current) return;
    hasShownLinked.current = true;
    linkedCard.current?.measureLayout(scroller().getInnerViewRef(), (_x, y) =>
      scroller()?.scrollTo({ y: y - GAP, animated: false }),
    );
  }

  function showSent(id) {
    sentId.current = id;
    scrollToEnd();
  }

  // The end moves once more when the sent reply has taken its room.
  function followSent(id) {
    if (id !== sentId.current) return;
    sentId.current = null;
    scrollToEnd();
  }

  const propsOf = ({ id }) =>
    id === linkedId ? { ref: linkedCard, onLayout: showLinked } : { onLayout: () => followSent(id) };

  return { listRef, propsOf, showSent };
}
