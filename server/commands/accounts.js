import { readLogin } from "@tarim-agi/rules/login";
import { readPhone } from "@tarim-agi/rules/phone";
import { placeName } from "@tarim-agi/rules/places";

import { issueRecoveryCode } from "#server/auth/actions.js";
import { findAccount } from "#server/auth/queries.js";
import { HostError } from "#server/platform/errors.js";
import { updateProfile } from "#server/profiles/queries.js";

import { findAccountsByName, findAccountsByPhone } from "./accountQueries.js";
import { withExistingData } from "./existingData.js";

const MOST_SHOWN = 20;

const ONLY_TO_THE_LOGIN =
  "A name or a public number proves nothing. Give a recovery code only by calling or writing to the login itself.";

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
    console.error(ONLY_TO_THE_LOGIN);
  });
}

function describe({ login, displayName, type, id, ...place }) {
  return [login, displayName, type, placeName(place), `/profil/${id}`].join("\t");
}

export function findLogins(words) {
  const typed = words.join(" ");
  return withExistingData(async ({ db }) => {
    const { value: phone } = readPhone(typed);
    const found = await (phone
      ? findAccountsByPhone(db, phone, MOST_SHOWN + 1)
      : findAccountsByName(db, typed, MOST_SHOWN + 1));
    if (found.length === 0) throw new HostError(`No profile has the name or public number ${typed}.`);
    for (const account of found.slice(0, MOST_SHOWN)) console.log(describe(account));
    if (found.length > MOST_SHOWN) console.log("There are more. Add the surname or the district.");
    console.log(`\n${ONLY_TO_THE_LOGIN}`);
  });
}
