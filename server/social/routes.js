import { idParams } from "@tarim-agi/rules/schemas/query";

import { previewRoute } from "#server/platform/http/previews.js";

import { previewProfile, readProfilePage } from "./profilePage.js";
import { profilePageShape } from "./shapes.js";

export default async function profilePageRoutes(app) {
  const { context } = app;

  app.get("/profiles/:id", {
    config: { access: "visitor" },
    schema: { summary: "Read a profile's page", params: idParams, response: { 200: profilePageShape } },
    handler: ({ caller, params }) => readProfilePage(context, caller, params.id),
  });

  app.get("/profil/:id", previewRoute(previewProfile));
}
