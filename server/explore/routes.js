import { peopleQuery, pinsQuery } from "@tarim-agi/rules/schemas/people";

import { listOf } from "#server/platform/http/shapes.js";
import { mapPage } from "#server/platform/paging.js";
import { blockerIdOf } from "#server/profiles/blockQueries.js";
import { personWithProfession } from "#server/profiles/person.js";

import { listPins } from "./pins.js";
import { findPeople } from "./queries.js";
import { foundPersonShape, pinsShape } from "./shapes.js";

export default async function exploreRoutes(app) {
  const { context } = app;
  const filtersOf = async ({ caller, query }) => ({
    ...query,
    blockerId: await blockerIdOf(context.db, caller),
  });

  app.get("/profiles", {
    config: { access: "visitor" },
    schema: {
      summary: "List people by name, or with `near` Farmers and Experts by distance",
      querystring: peopleQuery,
      response: { 200: listOf(foundPersonShape) },
    },
    handler: async (request) =>
      mapPage(await findPeople(context.db, await filtersOf(request)), personWithProfession),
  });

  app.get("/profiles/pins", {
    config: { access: "visitor" },
    schema: {
      summary: "Map pins for Farmers and Experts, by point, district or province",
      querystring: pinsQuery,
      response: { 200: pinsShape },
    },
    handler: async (request) => listPins(context, await filtersOf(request)),
  });
}
