import { useEffect, useId, useState } from "react";
import { Keyboard } from "react-native";

const NONE = -1;
const STEPS = { ArrowDown: 1, ArrowUp: -1 };

/**
 * Makes a `SearchField` a combobox. `box` holds the field's props, and `list` those of its
 * `SuggestionList`, or null while that is closed. Enter picks the option that the arrow keys
 * reached; without one it is the field's own.
 */
export function useSuggestionBox({ options, isOpen, setIsOpen, onPick }) {
  const id = useId();
  // By identity of text, so that options that arrive late cannot move another under the mark.
  const [activeLabel, setActiveLabel] = useState(null);
  const isShown = isOpen && options.length > 0;
  const activeIndex = isShown ? options.findIndex(({ label }) => label === activeLabel) : NONE;

  // Android's Back hides the keyboard, but leaves the box its focus.
  useEffect(() => {
    const listener = Keyboard.addListener("keyboardDidHide", () => setIsOpen(false));
    return () => listener.remove();
  }, [setIsOpen]);

  function onKeyPress(event) {
    const { key } = event.nativeEvent;
    if (key in STEPS) {
      event.preventDefault();
      // The box itself is one stop of the round.
      const stops = [null, ...options.map(({ label }) => label)];
      setActiveLabel(stops.at((activeIndex + 1 + STEPS[key]) % stops.length));
      setIsOpen(true);
      return;
    }
    if (key === "Enter" && activeIndex !== NONE) {
      event.preventDefault();
      onPick(options[activeIndex]);
    }
    if (key === "Escape") setIsOpen(false);
    setActiveLabel(null);
  }

  return {
    box: {
      role: "combobox",
      "aria-autocomplete": "list",
      "aria-expanded": isShown,
      "aria-controls": isShown ? id : undefined,
      "aria-activedescendant": activeIndex === NONE ? undefined : `${id}-${activeIndex}`,
      autoComplete: "off",
      onKeyPress,
    },
    list: isShown ? { id, options, activeIndex, onPick } : null,
  };
}
