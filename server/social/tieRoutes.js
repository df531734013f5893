import { blockParams, followSchema } from "@tarim-agi/rules/schemas/people";
import { idParams, pageQuery } from "@tarim-agi/rules/schemas/query";

import { creationRoute } from "#server/platform/http/creation.js";
import { listOf, noContent } from "#server/platform/http/shapes.js";
import { personShape } from "#server/profiles/shapes.js";

import { followShape } from "./shapes.js";
import { BLOCKED, FOLLOWERS, FOLLOWING } from "./tieQueries.js";
import { block, follow, listTies, unblock, unfollow } from "./ties.js";

const peopleList = { querystring: pageQuery, response: { 200: listOf(personShape) } };

export default async function tieRoutes(app) {
  const { context } = app;

  app.post(
    "/follows",
    creationRoute(follow, {
      summary: "Follow a profile; following it again changes nothing",
      body: followSchema,
      shape: followShape,
    }),
  );

  app.delete("/follows/:followeeId", {
    config: { access: "account" },
    schema: { summary: "Stop following a profile", params: followSchema, response: noContent },
    handler: async ({ caller, params }, reply) =>
      reply.code(204).send(await unfollow(context, caller, params.followeeId)),
  });

  app.get("/profiles/:id/followers", {
    config: { access: "visitor" },
    schema: { summary: "List a profile's followers, latest first", params: idParams, ...peopleList },
    handler: ({ caller, params, query }) => listTies(context, caller, FOLLOWERS, params.id, query.page),
  });

  app.get("/profiles/:id/following", {
    config: { access: "visitor" },
    schema: { summary: "List whom a profile follows, latest first", params: idParams, ...peopleList },
    handler: ({ caller, params, query }) => listTies(context, caller, FOLLOWING, params.id, query.page),
  });

  app.get("/me/blocks", {
    config: { access: "account" },
    schema: { summary: "List whom the caller blocks, latest first", ...peopleList },
    handler: ({ caller, query }) => listTies(context, caller, BLOCKED, caller.id, query.page),
  });

  app.put("/me/blocks/:profileId", {
    config: { access: "account" },
    schema: {
      summary: "Block a profile, and end follows both ways",
      params: blockParams,
      response: noContent,
    },
    handler: async ({ caller, params }, reply) =>
      reply.code(204).send(await block(context, caller, params.profileId)),
  });

  app.delete("/me/blocks/:profileId", {
    config: { access: "account" },
    schema: { summary: "Lift a block", params: blockParams, response: noContent },
    handler: async ({ caller, params }, reply) =>
      reply.code(204).send(await unblock(context, caller, params.profileId)),
  });
}
