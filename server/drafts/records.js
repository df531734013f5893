import { toIso } from "#server/platform/http/shapes.js";

export function toDraft({ id, kind, content, photos, missingPhotos, revision, updatedAt }) {
  return {
    id,
    kind,
    content: JSON.parse(content),
    photos: JSON.parse(photos),
    missingPhotos: JSON.parse(missingPhotos),
    revision,
    updatedAt: toIso(updatedAt),
  };
}
