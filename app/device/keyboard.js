import { Keyboard } from "react-native";

const webViewBlurs = new Set();

/** Closes the keyboard. React Native blurs only its own inputs, so each web view is told as well. */
export function dismissKeyboard() {
  Keyboard.dismiss();
  webViewBlurs.forEach((blur) => blur());
}

/** Returns a function that unsubscribes. */
export function onKeyboardDismissal(blur) {
  webViewBlurs.add(blur);
  return () => webViewBlurs.delete(blur);
}
