import { Modal } from "react-native";

import { useClosingOnBack } from "#/stores/overlays";

import ToastArea from "./ToastArea";

export default function Overlay({ label, onClose, isAboutLeaving, children }) {
  // The browser may still be undoing the Back that raised such a question, and a new entry would cut that short.
  useClosingOnBack(!isAboutLeaving, onClose);
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
      <ToastArea isOnOverlay />
    </Modal>
  );
}
