import { mapPage, mapPageAsync } from "#server/platform/paging.js";
import { toPublicProfile } from "#server/profiles/publicProfile.js";
import { findProfile } from "#server/profiles/queries.js";
import { requestNotFound } from "#server/verification/actions.js";
import { findRequest } from "#server/verification/queries.js";
import { toRequest } from "#server/verification/records.js";

import {
  countPendingRequests,
  findDecidedRequestsOf,
  findPageOfPendingRequests,
  findPageOfVerifiedProfiles,
} from "./verificationQueries.js";

const EARLIER_REQUESTS_SHOWN = 10;

async function withApplicant(db, request) {
  const decided = await findDecidedRequestsOf(db, request.profileId, EARLIER_REQUESTS_SHOWN);
  return {
    ...toRequest(request),
    profile: toPublicProfile(await findProfile(db, request.profileId)),
    earlierRequests: decided.filter(({ createdAt }) => createdAt < request.createdAt).map(toRequest),
  };
}

export async function listPendingRequests({ db }, { page }) {
  const requests = await findPageOfPendingRequests(db, page);
  return {
    ...(await mapPageAsync(requests, (request) => withApplicant(db, request))),
    count: await countPendingRequests(db),
  };
}

export async function readRequest({ db }, id) {
  const request = await findRequest(db, id);
  if (!request) throw requestNotFound();
  return withApplicant(db, request);
}

export async function listVerifiedProfiles({ db }, query) {
  return mapPage(await findPageOfVerifiedProfiles(db, query), toPublicProfile);
}
