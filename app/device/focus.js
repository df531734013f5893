import { AccessibilityInfo } from "react-native";

/** Moves a screen reader, or the keyboard, to a view. */
export const moveFocusTo = (view) => AccessibilityInfo.sendAccessibilityEvent(view, "focus");
