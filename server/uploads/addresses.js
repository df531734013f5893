const FOLDERS = { photo: "uploads", document: "documents" };
const ADDRESS = /^\/(uploads|documents)\/([0-9a-f-]{36})\.jpg$/;

export const addressOf = ({ id, purpose }) => `/${FOLDERS[purpose]}/${id}.jpg`;

/** The upload that a URL names, as `{ id, purpose }`, or null. */
export function uploadAt(url) {
  const [, folder, id] = ADDRESS.exec(url) ?? [];
  return id ? { id, purpose: folder === FOLDERS.photo ? "photo" : "document" } : null;
}

const pagesAfterFirst = (pageCount = 1) => Array.from({ length: pageCount - 1 }, (_, index) => index + 2);

/** The address of each of an upload's pages. Only a document from a PDF has more than one. */
export const pageAddressesOf = (upload) => [
  addressOf(upload),
  ...pagesAfterFirst(upload.pageCount).map((page) => `/documents/${upload.id}/${page}.jpg`),
];

/** An upload's files, starting with its pages in order. The public route cannot spell a document's names. */
export function fileNamesOf({ id, purpose, pageCount }) {
  if (purpose === "photo") return [`${id}.jpg`, `${id}.thumb.jpg`];
  return [`${id}.document.jpg`, ...pagesAfterFirst(pageCount).map((page) => `${id}.document-${page}.jpg`)];
}
