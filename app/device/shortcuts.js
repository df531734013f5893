/** Calls `onKey(name)` for each key, where there is a keyboard. Returns a function that stops it. */
export const listenForKeys = () => () => {};

export const HAS_SHORTCUTS = false;
