import { createContext, use, useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

function watchKeyboard(onChange) {
  const listeners = ["keyboardDidShow", "keyboardDidHide"].map((event) =>
    Keyboard.addListener(event, onChange),
  );
  return () => listeners.forEach((listener) => listener.remove());
}

/** Never true in a browser, which makes room for its keyboard by itself. */
export const useIsKeyboardOpen = () => useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());

export const WindowInsetsContext = createContext(null);

/** For what covers the whole window. A screen's own safe area leaves out what the banner and the tab bar take. */
export const useWindowInsets = () => use(WindowInsetsContext);
