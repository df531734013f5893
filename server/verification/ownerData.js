import { findRequestsOf } from "./queries.js";
import { toRequest } from "./records.js";

// Erasure needs nothing here: requests go with the profile, and a document with its uploads.

export async function exportVerificationRequests({ db }, profileId) {
  return (await findRequestsOf(db, profileId)).map(toRequest);
}
