import { createElement, useImperativeHandle, useRef } from "react";

/** Stands in for the editor's page: it answers the editor's bridge, and a test fires "typeHtml" at it. */
export function WebView({ ref, onMessage, "aria-label": label }) {
  const html = useRef("");
  const tell = (type, payload) => onMessage({ nativeEvent: { data: JSON.stringify({ type, payload }) } });

  useImperativeHandle(ref, () => ({
    injectJavaScript() {},
    postMessage(message) {
      const { type, payload } = JSON.parse(message).payload;
      if (type === "get-html")
        setTimeout(() => tell("send-html-back", { ...payload, content: html.current }));
    },
  }));

  function onTypeHtml(typed) {
    html.current = typed;
    tell("content-update");
  }
  return createElement("WebView", { "aria-label": label, onTypeHtml });
}
