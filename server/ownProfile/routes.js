import { profileChangesSchema } from "@tarim-agi/rules/schemas/profile";

import { readOwnProfile } from "#server/profiles/actions.js";
import { ownProfileShape } from "#server/profiles/shapes.js";

import { changeOwnProfile } from "./actions.js";

export default async function ownProfileRoutes(app) {
  const { context } = app;

  app.get("/me", {
    config: { access: "session" },
    schema: {
      summary: "Read the caller's profile; its type is null until set-up",
      response: { 200: ownProfileShape },
    },
    handler: ({ caller }) => readOwnProfile(context, caller.id),
  });

  app.put("/me", {
    config: { access: "account" },
    schema: {
      summary: "Set up or change the caller's profile",
      body: profileChangesSchema,
      response: { 200: ownProfileShape },
    },
    handler: ({ caller, body }) => changeOwnProfile(context, caller, body),
  });
}
