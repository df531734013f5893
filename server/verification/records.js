import { toIso } from "#server/platform/http/shapes.js";

export function toRequest({ createdAt, reviewedAt, revokedAt, filledProfession: _internal, ...request }) {
  return {
    ...request,
    createdAt: toIso(createdAt),
    reviewedAt: toIso(reviewedAt),
    revokedAt: toIso(revokedAt),
  };
}
