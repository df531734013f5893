import {
  BoldBridge,
  BulletListBridge,
  CoreBridge,
  editorHtml,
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
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { View } from "react-native";

import { onKeyboardDismissal } from "#/device/keyboard";
import { useLayout } from "#/hooks/useLayout";
import { useColors } from "#/theme/ThemeProvider";
import { typeAt } from "#/theme/type";

import { editorCss, LINK_OPTIONS, MANUAL_NUMBERING } from "./editorSettings";
import { PASTE_SCRIPT, PasteBridge } from "./pasteBridge";

// The text scrolls within it, so the toolbar and the caret both fit above a small phone's keyboard.
const HEIGHT = 180;

/** Only what the server keeps: whatever else is pasted, such as an image, is dropped as it arrives. */
const bridgesFor = (css, placeholder) => [
  CoreBridge.configureCSS(css),
  BoldBridge,
  ItalicBridge,
  BulletListBridge,
  OrderedListBridge.extendExtension(MANUAL_NUMBERING),
  HardBreakBridge,
  HistoryBridge,
  PasteBridge,
  LinkBridge.configureExtension(LINK_OPTIONS),
  // The library writes this into a script between single quotes, so it must hold none.
  PlaceholderBridge.configureExtension({ placeholder }),
];

// The page reads this list once, as it loads, and Android may inject the library's copy after that.
function pageFor(bridges) {
  const names = JSON.stringify(bridges.map(({ name }) => name));
  const script = `window.whiteListBridgeExtensions = ${names};${PASTE_SCRIPT}`;
  return editorHtml.replace("<head>", `<head><script>${script}</script>`);
}

function LoadedInput({ css, label, placeholder, value, onChange, children }) {
  const colors = useColors();
  const bridges = useMemo(() => bridgesFor(css, placeholder), [css, placeholder]);
  // It is part of a script that the web view sets anew whenever it changes.
  const [initialContent] = useState(value);

  const editor = useEditorBridge({
    bridgeExtensions: bridges,
    customSource: useMemo(() => pageFor(bridges), [bridges]),
    theme: useMemo(() => ({ webview: { backgroundColor: colors.card } }), [colors]),
    initialContent,
    // Its pale highlight of a selection hides light text.
    disableColorHighlight: true,
    onChange: () => editor.getHTML().then(onChange),
  });
  const state = useBridgeState(editor);
  const { keyboardHeight } = useKeyboard();

  const blur = useEffectEvent(() => state.isFocused && editor.blur());
  useEffect(() => onKeyboardDismissal(() => blur()), []);

  const input = (
    <View style={{ height: HEIGHT }}>
      {/* The styles already hold the system's font size. */}
      <RichText editor={editor} aria-label={label} textZoom={100} nestedScrollEnabled />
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
    setLink(href) {
      editor.setLink(href ?? "");
      // The library leaves the caret before the link.
      editor.setSelection(state.selection.to, state.selection.to);
    },
  });
}

/**
 * Formatted text as HTML. `value` is read when the editor loads. `children(input, controls)` frames
 * it, where `controls` is `{ active, href, hasSelection, isFocused, needsRoom, toggle, setLink }`.
 */
export default function RichInput(props) {
  const { fontScale } = useLayout();
  const css = editorCss(useColors(), {
    fontFamily: "system-ui, sans-serif",
    fontSize: `${typeAt(fontScale).body.fontSize}px`,
  });
  // Styles are injected as the page loads, so new ones load it again, with the text as it is by then.
  return <LoadedInput key={css} css={css} {...props} />;
}
