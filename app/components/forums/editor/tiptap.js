// Loaded on demand, and so it imports nothing of the app's: Metro would move that into the first load.
import { Editor } from "@tiptap/core";
import { Bold } from "@tiptap/extension-bold";
import { Document } from "@tiptap/extension-document";
import { HardBreak } from "@tiptap/extension-hard-break";
import { Italic } from "@tiptap/extension-italic";
import { Link } from "@tiptap/extension-link";
import { BulletList, ListItem, ListKeymap, OrderedList } from "@tiptap/extension-list";
import { Paragraph } from "@tiptap/extension-paragraph";
import { Text } from "@tiptap/extension-text";
import { Placeholder, UndoRedo } from "@tiptap/extensions";

// Tab would indent an item, and so trap those who move through the form by keyboard.
const UntrappedListItem = ListItem.extend({
  addKeyboardShortcuts() {
    return { Enter: this.parent().Enter };
  },
});

/** An editor that knows only what the server keeps. */
export function createEditor({ placeholder, linkOptions, numbering, ...options }) {
  return new Editor({
    extensions: [
      Document,
      Paragraph,
      Text,
      HardBreak,
      Bold,
      Italic,
      BulletList,
      OrderedList.extend(numbering),
      UntrappedListItem,
      ListKeymap,
      UndoRedo,
      Link.configure(linkOptions),
      Placeholder.configure({ placeholder }),
    ],
    ...options,
  });
}
