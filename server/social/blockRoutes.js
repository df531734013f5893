import { blockParams } from "@tarim-agi/rules/schemas/people";
import { pageQuery } from "@tarim-agi/rules/schemas/query";

import { listOf, noContent } from "#server/platform/http/shapes.js";
import { personShape } from "#server/profiles/shapes.js";

import { deleteBlock } from "./blockQueries.js";
import { block, listBlocks } from "./blocks.js";

export default async function blockRoutes(app) {
  const { context } = app;

  app.get("/me/blocks", {
    config: { access: "account" },
    schema: {
      summary: "List whom the caller blocks, latest first",
      querystring: pageQuery,
      response: { 200: listOf(personShape) },
    },
    handler: ({ caller, query }) => listBlocks(context, caller, query.page),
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
      reply.code(204).send(await deleteBlock(context.db, caller.id, params.profileId)),
  });
}
