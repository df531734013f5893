import {
  BoldBridge,
  BulletListBridge,
  CoreBridge,
  HardBreakBridge,
  HistoryBridge,
  ItalicBridge,
  LinkBridge,
  OrderedListBridge,
  PlaceholderBridge,
  RichText,
  useBridgeState,
  useEditorBridge,
  useKeyboard,
} from "@10play/tentap-editor";
import { useMemo } from "react";
import { View } from "react-native";

import { useLayout } from "#/hooks/useLayout";
import { useColors } from "#/theme/ThemeProvider";
import { TYPE } from "#/theme/type";

import { editorCss, LINK_OPTIONS } from "./editorSettings";

// The text scrolls within it, so the toolbar and the caret both fit above a small phone's keyboard.
const HEIGHT = 180;

/** Only what the server keeps: whatever else is pasted, such as an image, is dropped as it arrives. */
const bridgesFor = (css, placeholder) => [
  CoreBridge.configureCSS(css),
  BoldBridge,
  ItalicBridge,
  BulletListBridge,
  OrderedListBridge,
  HardBreakBridge,
  HistoryBridge,
  LinkBridge.configureExtension(LINK_OPTIONS),
  // The library writes this into a script between single quotes, so it must hold none.
  PlaceholderBridge.configureExtension({ placeholder }),
];

/**
 * Formatted text as HTML. `value` is read when the editor loads. `children(input, controls)` frames
 * it, where `controls` is `{ active, href, hasSelection, isFocused, needsRoom, toggle, setLink }`.
 */
export default function RichInput({ label, placeholder, value, onChange, children }) {
  const colors = useColors();
  const { fontScale } = useLayout();
  const css = editorCss(colors, {
    fontFamily: "system-ui, sans-serif",
    fontSize: `${TYPE.body.fontSize * fontScale}px`,
  });

  const editor = useEditorBridge({
    bridgeExtensions: useMemo(() => bridgesFor(css, placeholder), [css, placeholder]),
    theme: useMemo(() => ({ webview: { backgroundColor: colors.card } }), [colors]),
    initialContent: value,
    // Its pale highlight of a selection hides light text.
    disableColorHighlight: true,
    onChange: () => editor.getHTML().then(onChange),
  });
  const state = useBridgeState(editor);
  const { keyboardHeight } = useKeyboard();

  const input = (
    <View style={{ height: HEIGHT }}>
      {/* Styles are injected as the page loads, and already hold the system's font size. */}
      <RichText key={css} editor={editor} aria-label={label} textZoom={100} nestedScrollEnabled />
    </View>
  );

  return children(input, {
    active: {
      bold: state.isBoldActive,
      italic: state.isItalicActive,
      bulletList: state.isBulletListActive,
      orderedList: state.isOrderedListActive,
    },
    href: state.activeLink,
    hasSelection: state.canSetLink,
    isFocused: state.isFocused,
    // A phone scrolls its own inputs clear of the keyboard, but not a web view.
    needsRoom: state.isFocused && keyboardHeight > 0,
    toggle: {
      bold: editor.toggleBold,
      italic: editor.toggleItalic,
      bulletList: editor.toggleBulletList,
      orderedList: editor.toggleOrderedList,
    },
    setLink: (href) => editor.setLink(href ?? ""),
  });
}
