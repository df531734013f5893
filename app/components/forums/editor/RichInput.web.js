import { GAP } from "@tarim-agi/rules/metrics";
import { flattenHtml } from "@tarim-agi/rules/pastedHtml";
import { useEffect, useEffectEvent, useReducer, useRef, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import Notice from "#/components/ui/Notice";
import { useIsOnline } from "#/stores/connection";
import { COMMON } from "#/text/common";
import { TOPIC_EDITOR } from "#/text/forums";
import { useColors } from "#/theme/ThemeProvider";
import { typeAt } from "#/theme/type";

import { editorCss, LINK_OPTIONS, MANUAL_NUMBERING } from "./editorSettings";

const HEIGHT = 120;

const COMMANDS = {
  bold: "toggleBold",
  italic: "toggleItalic",
  bulletList: "toggleBulletList",
  orderedList: "toggleOrderedList",
};

/** Fetches tiptap, again on `retry` and when the signal is back. */
function useTiptap() {
  const [outcome, setOutcome] = useState({});
  const [tries, retry] = useReducer((count) => count + 1, 0);
  const isOnline = useIsOnline();

  useEffect(() => {
    import("./tiptap").then(
      ({ createEditor }) => setOutcome({ createEditor }),
      () => setOutcome({ hasFailed: true }),
    );
  }, [tries, isOnline]);
  return { ...outcome, retry };
}

function controlsOf(editor) {
  // Tiptap's own focus waits for the next frame, and a key pressed before then would miss the text.
  const chain = () => {
    editor.view.focus();
    return editor.chain();
  };
  const perFormat = (make) => Object.fromEntries(Object.keys(COMMANDS).map((name) => [name, make(name)]));

  return {
    active: perFormat((name) => editor.isActive(name)),
    href: editor.getAttributes("link").href,
    hasSelection: !editor.state.selection.empty,
    isFocused: editor.isFocused,
    toggle: perFormat((name) => () => chain()[COMMANDS[name]]().run()),
    setLink(href) {
      const link = editor.chain().focus().extendMarkRange("link");
      (href ? link.setLink({ href }) : link.unsetLink()).setTextSelection(editor.state.selection.to).run();
    },
  };
}

/** The twin of the phones' editor, which has no web version. `controls` is null until it has loaded. */
export default function RichInput({ label, placeholder, value, onChange, children }) {
  const colors = useColors();
  const { createEditor, hasFailed, retry } = useTiptap();
  const [controls, setControls] = useState(null);
  const host = useRef(null);

  const report = useEffectEvent(onChange);
  const startingText = useEffectEvent(() => value);
  useEffect(() => {
    if (!createEditor) return undefined;
    const editor = createEditor({
      element: host.current,
      content: startingText(),
      placeholder,
      linkOptions: LINK_OPTIONS,
      numbering: MANUAL_NUMBERING,
      editorProps: {
        transformPastedHTML: flattenHtml,
        attributes: {
          role: "textbox",
          "aria-label": label,
          "aria-multiline": "true",
          style: `min-height: ${HEIGHT}px; max-height: 50vh; overflow-y: auto`,
        },
      },
      onUpdate: () => report(editor.getHTML()),
    });
    editor.on("transaction", () => setControls(controlsOf(editor)));
    setControls(controlsOf(editor));
    return () => editor.destroy();
  }, [createEditor, label, placeholder]);

  const input = (
    <>
      <style>{editorCss(colors, typeAt(1).body)}</style>
      <div ref={host} />
      {!controls && (
        <View style={styles.standIn}>
          {hasFailed ? (
            <Notice
              tone="warning"
              message={TOPIC_EDITOR.editorFailed}
              actions={[{ label: COMMON.retry, onPress: retry }]}
            />
          ) : (
            <ActivityIndicator color={colors.primary} aria-label={COMMON.loading} />
          )}
        </View>
      )}
    </>
  );
  return children(input, controls);
}

const styles = StyleSheet.create({ standIn: { height: HEIGHT, justifyContent: "center", padding: GAP } });
