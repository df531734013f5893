// What the phones' editor and its web twin share.

/** Without `autolink`: it would turn "geldi.ve", typed without a space, into an address. */
export const LINK_OPTIONS = { openOnClick: false, autolink: false, defaultProtocol: "https" };

/**
 * Switches off the rules that turn a typed or pasted "3. " into a list and then renumber it: Turkish
 * writes its ordinals that way. Nulls, because the phones' editor takes its settings as JSON.
 */
export const MANUAL_NUMBERING = { addInputRules: null, addProseMirrorPlugins: null };

/** Makes the text look in the editor as `TopicBody` will draw it. */
export const editorCss = (colors, { fontFamily, fontSize }) => `
  .ProseMirror {
    box-sizing: border-box; padding: 12px 14px; outline: none; overflow-wrap: anywhere;
    font: ${fontSize} / 1.375 ${fontFamily}; color: ${colors.text};
  }
  .ProseMirror p { margin: 0; }
  .ProseMirror ul, .ProseMirror ol { margin: 0; padding-left: 24px; }
  .ProseMirror.tiptap > * + * { margin-top: 8px; }
  .ProseMirror strong { font-weight: 600; }
  .ProseMirror a { color: ${colors.primary}; }
  .ProseMirror p.is-editor-empty:first-child::before {
    content: attr(data-placeholder); float: left; height: 0; pointer-events: none; color: ${colors.muted};
  }`;
