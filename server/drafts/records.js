import { slotsOf } from "@tarim-agi/rules/photos";

import { toIso } from "#server/platform/http/shapes.js";

/**
 * An unfinished post, as the account keeps it.
 *
 * @typedef {object} Draft
 * @property {string} id Becomes the post's id
 * @property {"ad" | "service" | "topic" | "reply"} kind
 * @property {object} content The form's values as typed, unchecked
 * @property {{ key: string, url: string | null }[]} photoSlots In order. No `url` while one waits on a device
 * @property {string[]} missingPhotos URLs that must be uploaded again
 * @property {number} revision Rises with each save
 * @property {"phone" | "computer" | null} device Where it was last changed
 */

export function toDraft(row) {
  const [urls, keys] = [JSON.parse(row.photos), JSON.parse(row.photoKeys)];
  return {
    id: row.id,
    kind: row.kind,
    content: JSON.parse(row.content),
    photos: urls.filter(Boolean),
    photoSlots: keys.length > 0 ? keys.map((key, index) => ({ key, url: urls[index] })) : slotsOf(urls),
    missingPhotos: JSON.parse(row.missingPhotos),
    revision: row.revision,
    changes: JSON.parse(row.changes),
    device: row.device,
    isClosed: row.isClosed === 1,
    updatedAt: toIso(row.updatedAt),
  };
}

export function toDraftColumns(draft) {
  return {
    id: draft.id,
    kind: draft.kind,
    content: JSON.stringify(draft.content),
    photos: JSON.stringify(draft.photoSlots.map(({ url }) => url)),
    photoKeys: JSON.stringify(draft.photoSlots.map(({ key }) => key)),
    missingPhotos: JSON.stringify(draft.missingPhotos),
    revision: draft.revision,
    changes: JSON.stringify(draft.changes),
    device: draft.device ?? null,
    isClosed: draft.isClosed ? 1 : 0,
    updatedAt: new Date(draft.updatedAt).getTime(),
  };
}
