import {
  codeConfirmationSchema,
  codeRenewalSchema,
  loginChangeSchema,
  passwordChangeSchema,
  recoverySchema,
  revocationSchema,
  signInSchema,
  signUpSchema,
} from "@tarim-agi/rules/schemas/account";
import { HOUR, MINUTE } from "@tarim-agi/rules/time";

import { extended, noContent, record, text } from "#server/platform/http/shapes.js";
import { ownProfileShape } from "#server/profiles/shapes.js";

import {
  changeLogin,
  changePassword,
  confirmRecoveryCode,
  recover,
  renewRecoveryCode,
  signIn,
  signUp,
} from "./actions.js";
import { signOut } from "./sessions.js";

const sessionShape = record({ token: text, profile: ownProfileShape });
const sessionWithCodeShape = extended(sessionShape, { recoveryCode: text });

// Per address, and loose: a cooperative may sign up a whole meeting over one connection.
const SIGN_UPS = { max: 200, timeWindow: HOUR };
const SIGN_INS = { max: 300, timeWindow: 10 * MINUTE };

export default async function accountRoutes(app) {
  const { context } = app;

  app.post("/auth/sign-up", {
    config: { access: "open", rateLimit: SIGN_UPS },
    schema: { summary: "Create an account", body: signUpSchema, response: { 201: sessionWithCodeShape } },
    handler: async ({ body }, reply) => reply.code(201).send(await signUp(context, body)),
  });

  app.post("/auth/sign-in", {
    config: { access: "open", rateLimit: SIGN_INS },
    schema: { summary: "Sign in", body: signInSchema, response: { 200: sessionShape } },
    handler: ({ body, ip }) => signIn(context, body, ip),
  });

  app.post("/auth/recover", {
    config: { access: "open", rateLimit: SIGN_INS },
    schema: {
      summary: "Set a new password with the recovery code, ending every other sign-in",
      body: recoverySchema,
      response: { 200: sessionWithCodeShape },
    },
    handler: ({ body, ip }) => recover(context, body, ip),
  });

  app.post("/auth/sign-out", {
    config: { access: "session" },
    schema: { summary: "End this sign-in", response: noContent },
    handler: async ({ caller }, reply) => reply.code(204).send(await signOut(context, caller.sessionId)),
  });

  app.post("/auth/revoke", {
    config: { access: "open", rateLimit: SIGN_INS },
    schema: {
      summary: "End a sign-in by its token's SHA-256, for a device that has already erased the token",
      body: revocationSchema,
      response: noContent,
    },
    async handler({ body }, reply) {
      await signOut(context, Buffer.from(body.tokenHash, "hex").toString("base64url"));
      return reply.code(204).send();
    },
  });

  app.put("/me/login", {
    config: { access: "account" },
    schema: { summary: "Change the login", body: loginChangeSchema, response: { 200: ownProfileShape } },
    handler: ({ caller, body }) => changeLogin(context, caller, body),
  });

  app.put("/me/password", {
    config: { access: "account" },
    schema: {
      summary: "Change the password, ending every other sign-in",
      body: passwordChangeSchema,
      response: noContent,
    },
    handler: async ({ caller, body }, reply) =>
      reply.code(204).send(await changePassword(context, caller, body)),
  });

  app.post("/me/recovery-code", {
    config: { access: "account" },
    schema: {
      summary: "Replace the recovery code",
      body: codeRenewalSchema,
      response: { 200: record({ recoveryCode: text }) },
    },
    handler: ({ caller, body }) => renewRecoveryCode(context, caller, body),
  });

  app.post("/me/recovery-code/confirmation", {
    config: { access: "account" },
    schema: {
      summary: "Confirm that the user has kept this recovery code",
      body: codeConfirmationSchema,
      response: { 200: ownProfileShape },
    },
    handler: ({ caller, body }) => confirmRecoveryCode(context, caller, body),
  });
}
