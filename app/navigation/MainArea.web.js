import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

/**
 * A screen's landmark. Phones move a screen reader along with navigation, and a page must do so
 * itself: to the start of a new screen, and on returning to the control that led away from it.
 */
export default function MainArea({ style, ...props }) {
  const isOnTop = useIsFocused();
  const area = useRef(null);
  const lastUsed = useRef(null);

  function remember({ target }) {
    // Returning to a text field would raise the keyboard.
    if (area.current.contains(target)) lastUsed.current = target.matches("[tabindex]") ? target : null;
  }

  useEffect(() => {
    if (!isOnTop) return undefined;
    let frame = requestAnimationFrame(function takeFocus() {
      // A sheet that led here holds the focus until it has closed.
      if (document.querySelector("[aria-modal]")) frame = requestAnimationFrame(takeFocus);
      else if (!area.current.contains(document.activeElement))
        (lastUsed.current?.isConnected ? lastUsed.current : area.current).focus({ preventScroll: true });
    });
    return () => cancelAnimationFrame(frame);
  }, [isOnTop]);

  return (
    <View ref={area} role="main" tabIndex={-1} onFocus={remember} style={[style, styles.area]} {...props} />
  );
}

const styles = StyleSheet.create({ area: { outlineStyle: "none" } });
