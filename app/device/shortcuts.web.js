/**
 * Calls `onKey` with a key's name, such as "g", "arrowdown" or "mod+enter". If that returns true, the key
 * does nothing else. Plain keys are left to a field or dialog that is in use.
 */
export function listenForKeys(onKey) {
  function listener(event) {
    const hasModifier = event.ctrlKey || event.metaKey;
    const isTaken =
      event.target.closest?.("input, textarea, select") || document.querySelector("[aria-modal]");
    if (event.altKey || (isTaken && !hasModifier)) return;
    if (!onKey(`${hasModifier ? "mod+" : ""}${event.key?.toLowerCase()}`)) return;
    event.preventDefault();
    event.stopPropagation();
  }
  document.addEventListener("keydown", listener, true);
  return () => document.removeEventListener("keydown", listener, true);
}

export const HAS_SHORTCUTS = true;
