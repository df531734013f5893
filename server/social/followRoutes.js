import { followSchema } from "@tarim-agi/rules/schemas/people";
import { idParams, pageQuery } from "@tarim-agi/rules/schemas/query";

import { creationRoute } from "#server/platform/http/creation.js";
import { listOf, noContent } from "#server/platform/http/shapes.js";
import { personShape } from "#server/profiles/shapes.js";

import { deleteFollow, FOLLOWERS, FOLLOWING } from "./followQueries.js";
import { follow, listFollows } from "./follows.js";
import { followShape } from "./shapes.js";

const peopleList = { querystring: pageQuery, response: { 200: listOf(personShape) } };

export default async function followRoutes(app) {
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
      reply.code(204).send(await deleteFollow(context.db, caller.id, params.followeeId)),
  });

  app.get("/profiles/:id/followers", {
    config: { access: "visitor" },
    schema: { summary: "List a profile's followers, latest first", params: idParams, ...peopleList },
    handler: ({ caller, params, query }) => listFollows(context, caller, FOLLOWERS, params.id, query.page),
  });

  app.get("/profiles/:id/following", {
    config: { access: "visitor" },
    schema: { summary: "List whom a profile follows, latest first", params: idParams, ...peopleList },
    handler: ({ caller, params, query }) => listFollows(context, caller, FOLLOWING, params.id, query.page),
  });
}
