/**
 * Calls `onPaste(text, input)` for text of several lines or cells that is pasted into an input. If it
 * returns true, the input does not get the text. Phones have no such event.
 */
export function usePastedCells() {}
