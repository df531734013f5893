import { idParams, pageQuery } from "@tarim-agi/rules/schemas/query";
import {
  approvalSchema,
  verificationReasonSchema,
  verifiedProfilesQuery,
} from "@tarim-agi/rules/schemas/verification";

import { arrayOf, extended, integer, listOf, orNull, text } from "#server/platform/http/shapes.js";
import { publicProfileShape } from "#server/profiles/shapes.js";
import { requestShape } from "#server/verification/shapes.js";

import { approveRequest, rejectRequest, revokeVerification } from "./verificationDecisions.js";
import { listPendingRequests, listVerifiedProfiles, readRequest } from "./verificationQueue.js";

const caseShape = extended(requestShape, {
  registryNumber: orNull(text),
  profile: publicProfileShape,
  earlierRequests: arrayOf(requestShape),
});

export default async function verificationReviewRoutes(app) {
  const { context } = app;

  app.get("/moderation/verification-requests", {
    config: { access: "moderator" },
    schema: {
      summary: "List the pending verification requests, oldest first",
      querystring: pageQuery,
      response: { 200: listOf(caseShape, { count: integer }) },
    },
    handler: ({ query }) => listPendingRequests(context, query),
  });

  app.get("/moderation/verification-requests/:id", {
    config: { access: "moderator" },
    schema: { summary: "Read a request in any status", params: idParams, response: { 200: caseShape } },
    handler: ({ params }) => readRequest(context, params.id),
  });

  app.post("/moderation/verification-requests/:id/approve", {
    config: { access: "moderator" },
    schema: {
      summary: "Approve a request",
      params: idParams,
      body: approvalSchema,
      response: { 200: requestShape },
    },
    handler: ({ caller, params, body }) => approveRequest(context, caller, params.id, body),
  });

  app.post("/moderation/verification-requests/:id/reject", {
    config: { access: "moderator" },
    schema: {
      summary: "Reject a request",
      params: idParams,
      body: verificationReasonSchema,
      response: { 200: requestShape },
    },
    handler: ({ caller, params, body }) => rejectRequest(context, caller, params.id, body.reason),
  });

  app.get("/moderation/verified-profiles", {
    config: { access: "moderator" },
    schema: {
      summary: "List the profiles that hold a badge, by name",
      querystring: verifiedProfilesQuery,
      response: { 200: listOf(publicProfileShape) },
    },
    handler: ({ query }) => listVerifiedProfiles(context, query),
  });

  app.post("/moderation/profiles/:id/revoke-verification", {
    config: { access: "moderator" },
    schema: {
      summary: "Take a badge away",
      params: idParams,
      body: verificationReasonSchema,
      response: { 200: publicProfileShape },
    },
    handler: ({ caller, params, body }) => revokeVerification(context, caller, params.id, body.reason),
  });
}
