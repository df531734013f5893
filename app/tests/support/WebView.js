import { createElement, useImperativeHandle, useRef } from "react";
import { Platform } from "react-native";

/**
 * Stands in for the editor's page, and replies to the editor's bridge. A test fires "typeHtml",
 * "pasteHtml" and "select" at it, and reads its `page`.
 */
export function WebView({
  ref,
  source,
  injectedJavaScriptBeforeContentLoaded,
  onMessage,
  "aria-label": label,
}) {
  const page = useRef({ html: "", isFocused: false, selection: { from: 1, to: 1 } }).current;
  const tell = (type, payload) => onMessage({ nativeEvent: { data: JSON.stringify({ type, payload }) } });

  // Android may inject scripts after the page's own have run. Without its list of bridges by then,
  // the page asks extensions that it lacks for their state, and throws.
  const knowsBridges =
    Platform.OS === "ios" || source.html.includes("<script>window.whiteListBridgeExtensions");

  function change(state) {
    const { isFocused, selection } = Object.assign(page, state);
    if (knowsBridges)
      tell("stateUpdate", { isFocused, selection, canSetLink: selection.from < selection.to });
  }

  const ACTIONS = {
    "get-html": (payload) => tell("send-html-back", { ...payload, content: page.html }),
    blur: () => change({ isFocused: false }),
    "set-selection": (selection) => change({ selection }),
    "set-link": (link) =>
      change({ link, isFocused: true, selection: { ...page.selection, to: page.selection.from } }),
  };

  useImperativeHandle(ref, () => ({
    injectJavaScript: (script) => Object.assign(page, { lastScript: script }),
    postMessage(message) {
      const { type, payload } = JSON.parse(message).payload;
      setTimeout(() => ACTIONS[type]?.(payload));
    },
  }));

  return createElement("WebView", {
    "aria-label": label,
    page,
    startScript: injectedJavaScriptBeforeContentLoaded,
    onSelect: (selection) => change({ selection, isFocused: true }),
    onPasteHtml: (html) => tell("paste", html),
    onTypeHtml(html) {
      page.html = html;
      tell("content-update");
    },
  });
}
