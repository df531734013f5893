import { toIso } from "#server/platform/http/shapes.js";
import { pageAddressesOf, uploadAt } from "#server/uploads/addresses.js";

export function toRequest({
  createdAt,
  reviewedAt,
  revokedAt,
  pageCount,
  filledProfession: _internal,
  ...request
}) {
  return {
    ...request,
    pageUrls: request.documentUrl ? pageAddressesOf({ ...uploadAt(request.documentUrl), pageCount }) : [],
    createdAt: toIso(createdAt),
    reviewedAt: toIso(reviewedAt),
    revokedAt: toIso(revokedAt),
  };
}
