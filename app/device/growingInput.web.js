import { useLayoutEffect, useRef } from "react";

/** A ref that keeps a text area as tall as its text. WebKit lacks the `field-sizing` that would. */
export function useGrowingInput(text) {
  const input = useRef(null);
  useLayoutEffect(() => {
    const { style } = input.current;
    // The text's height is measured as at least the box's own.
    style.height = "0";
    style.height = `${input.current.scrollHeight}px`;
  }, [text]);
  return input;
}
