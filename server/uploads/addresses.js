const FOLDERS = { photo: "uploads", document: "documents" };
const ADDRESS = /^\/(uploads|documents)\/([0-9a-f-]{36})\.jpg$/;

export const addressOf = ({ id, purpose }) => `/${FOLDERS[purpose]}/${id}.jpg`;

/** The upload that a URL names, as `{ id, purpose }`, or null. */
export function uploadAt(url) {
  const [, folder, id] = ADDRESS.exec(url) ?? [];
  return id ? { id, purpose: folder === FOLDERS.photo ? "photo" : "document" } : null;
}

/** An upload's files. A document's name is one that the public route cannot spell. */
export function fileNamesOf({ id, purpose }) {
  return purpose === "photo" ? [`${id}.jpg`, `${id}.thumb.jpg`] : [`${id}.document.jpg`];
}
