import { readLogin } from "@tarim-agi/rules/login";

import { issueRecoveryCode } from "#server/auth/actions.js";
import { findAccount } from "#server/auth/queries.js";
import { HostError } from "#server/platform/errors.js";
import { updateProfile } from "#server/profiles/queries.js";

import { withExistingData } from "./existingData.js";

function withAccount(typed, work) {
  return withExistingData(async (context) => {
    const { value: login } = readLogin(typed);
    const account = login && (await findAccount(context.db, { login }));
    if (!account) throw new HostError(`No account has the login ${typed}.`);
    await work(context, account);
  });
}

export function setModerator(login, { remove }) {
  return withAccount(login, async ({ db }, account) => {
    await updateProfile(db, account.profileId, { role: remove ? "user" : "moderator" });
    console.log(`${account.login} is ${remove ? "no longer" : "now"} a moderator.`);
  });
}

export function resetPassword(login) {
  return withAccount(login, async (context, account) => {
    console.log(await issueRecoveryCode(context, account));
  });
}
