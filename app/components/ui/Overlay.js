import { useLayoutEffect } from "react";
import { KeyboardAvoidingView, Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { dismissKeyboard } from "#/device/keyboard";

import GestureRoot from "./GestureRoot";
import { FLEX } from "./Stacks";
import ToastArea from "./ToastArea";

/** Lays its children over the whole window, clear of the keyboard, for as long as it is rendered. */
export default function Overlay({ label, onClose, children }) {
  // The view below makes room only for a keyboard that opens after it.
  useLayoutEffect(dismissKeyboard, []);

  const content = (
    <KeyboardAvoidingView
      behavior="padding"
      aria-label={label}
      onAccessibilityEscape={onClose}
      // A touch that nothing here takes must not reach the card or the list that rendered this.
      onStartShouldSetResponder={() => true}
      style={FLEX.share}
    >
      {children}
      <ToastArea isOnOverlay />
    </KeyboardAvoidingView>
  );

  // On iOS a Modal is a presented view controller, and while one is open or leaving,
  // the system silently refuses the next: a question, the share sheet, another sheet.
  if (Platform.OS === "ios") return <FullWindowOverlay>{content}</FullWindowOverlay>;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureRoot>{content}</GestureRoot>
    </Modal>
  );
}
