import { BridgeExtension } from "@10play/tentap-editor";
import { flattenHtml } from "@tarim-agi/rules/pastedHtml";

// The editor's page takes no functions from the app. So it hands over the HTML that needs flattening,
// and the app pastes the result.

/** For the page. It leaves alone whatever else is pasted. */
export const PASTE_SCRIPT = `
  document.addEventListener("paste", (event) => {
    const html = event.clipboardData.getData("text/html");
    if (!/<(td|th|sup|sub)\\b|vertical-align: ?su/i.test(html)) return;
    event.preventDefault();
    event.stopPropagation();
    window.ReactNativeWebView.postMessage(JSON.stringify({ type: "paste", payload: html }));
  }, true);`;

export const PasteBridge = new BridgeExtension({
  forceName: "paste",
  onEditorMessage({ type, payload }, editor) {
    if (type !== "paste") return false;
    const html = JSON.stringify(flattenHtml(payload));
    editor.injectJS(`document.querySelector(".ProseMirror").editor.view.pasteHTML(${html}); true;`);
    return true;
  },
});
