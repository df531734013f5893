import { REPORT_LIMITS } from "@tarim-agi/rules/limits";
import { useState } from "react";

const MOST = REPORT_LIMITS.decidedAtOnce;

/** Which of the listed `items` are selected, and which is open. When that one leaves, the next takes its place. */
export function useQueueSelection(items) {
  const [chosen, setChosen] = useState([]);
  const [opened, setOpened] = useState({ index: 0 });

  const listed = items.map(({ id }) => id);
  const ids = chosen.filter((id) => listed.includes(id));
  const openIndex = listed.includes(opened.id)
    ? listed.indexOf(opened.id)
    : Math.min(opened.index, items.length - 1);
  const selectable = listed.slice(0, MOST);

  return {
    ids,
    selectableCount: selectable.length,
    isAll: selectable.every((id) => ids.includes(id)),
    toggle: (id) =>
      setChosen(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id].slice(0, MOST)),
    selectAll: (isOn) => setChosen(isOn ? selectable : []),
    openIndex,
    open: (id) => setOpened({ id, index: listed.indexOf(id) }),
    reset() {
      setChosen([]);
      setOpened({ index: 0 });
    },
  };
}
