import { peopleQuery, pinsQuery } from "@tarim-agi/rules/schemas/people";
import { idParams } from "@tarim-agi/rules/schemas/query";

import { findPeople } from "./exploreQueries.js";
import { listPins } from "./pins.js";
import { previewProfile, readProfilePage } from "./profilePage.js";
import { pinsShape, profilePageShape } from "./shapes.js";
import { previewRoute } from "../platform/http/previews.js";
import { listOf } from "../platform/http/shapes.js";
import { mapPage } from "../platform/paging.js";
import { personOf } from "../profiles/person.js";
import { personShape } from "../profiles/shapes.js";

export default async function peopleRoutes(app) {
  const { context } = app;

  app.get("/profiles", {
    config: { access: "visitor" },
    schema: {
      summary: "List people by name, or with `near` Farmers and Experts by distance",
      querystring: peopleQuery,
      response: { 200: listOf(personShape) },
    },
    handler: async ({ query }) => mapPage(await findPeople(context.db, query), personOf),
  });

  app.get("/profiles/pins", {
    config: { access: "visitor" },
    schema: {
      summary: "Map pins for Farmers and Experts, by point, district or province",
      querystring: pinsQuery,
      response: { 200: pinsShape },
    },
    handler: ({ query }) => listPins(context, query),
  });

  app.get("/profiles/:id", {
    config: { access: "visitor" },
    schema: { summary: "Read a profile's page", params: idParams, response: { 200: profilePageShape } },
    handler: ({ caller, params }) => readProfilePage(context, caller, params.id),
  });

  app.get("/profil/:id", previewRoute(previewProfile));
}
