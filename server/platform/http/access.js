import { isModerator } from "@tarim-agi/rules/permissions";

import { forbidden, notSignedIn, suspended } from "#server/platform/errors.js";

function signedIn(caller) {
  if (!caller) throw notSignedIn();
}

function staying(caller) {
  signedIn(caller);
  if (caller.deletionRequestedAt) {
    throw forbidden(
      "deletion_pending",
      "Hesabınız silinmek üzere. Devam etmek için silme isteğini iptal edin.",
    );
  }
}

function inGoodStanding(caller) {
  staying(caller);
  if (caller.suspendedAt) throw suspended();
}

function participating(caller) {
  inGoodStanding(caller);
  if (!caller.type) throw forbidden("profile_incomplete", "Önce profilinizi tamamlayın.");
}

function moderating(caller) {
  staying(caller);
  if (!isModerator(caller)) throw forbidden("moderators_only", "Bu bölüm yalnızca moderatörlere açık.");
}

/** Who may call a route. Each route names one of these as `config.access`. */
const ACCESS = {
  /** Everyone. A token is not even looked at. */
  open: null,
  /** Everyone, but the response may depend on who asks. */
  visitor: () => {},
  /** Anyone signed in, even while their account waits for erasure. */
  session: signedIn,
  /** Anyone signed in who is not leaving: for their own data and settings. */
  account: staying,
  /** An account that is not suspended, even before its profile is finished. */
  unsuspended: inGoodStanding,
  /** A finished profile in good standing: for whatever other people will see. */
  member: participating,
  moderator: moderating,
};

/** Sets `request.caller` from the bearer token, and holds each route to its level of access. */
export function useAccessControl(app, requireCaller) {
  app.decorateRequest("caller", null);

  app.addHook("onRoute", ({ url, config }) => {
    if (!(config?.access in ACCESS)) throw new Error(`${url} does not say who may call it`);
  });

  app.addHook("onRequest", async (request) => {
    const admit = ACCESS[request.routeOptions.config.access];
    if (!admit) return;

    const { authorization } = request.headers;
    if (authorization) request.caller = await requireCaller(authorization.replace(/^Bearer +/i, ""));
    admit(request.caller);
  });
}
