import { idParams } from "@tarim-agi/rules/schemas/query";

import { readProfilePage } from "./profilePage.js";
import { profilePageShape } from "./shapes.js";

export default async function profilePageRoutes(app) {
  const { context } = app;

  app.get("/profiles/:id", {
    config: { access: "visitor" },
    schema: { summary: "Read a profile's page", params: idParams, response: { 200: profilePageShape } },
    handler: ({ caller, params }) => readProfilePage(context, caller, params.id),
  });
}
