import { PROFILE_INDEX } from "#server/profiles/searchIndex.js";
import { matching } from "#server/search/matchQueries.js";

// Hidden and suspended profiles too, since their owners also lose passwords.
const accounts = (db, limit) =>
  db
    .selectFrom("profiles")
    .innerJoin("accounts", "accounts.id", "profiles.authId")
    .select(["login", "profiles.id", "displayName", "type", "provinceId", "districtId"])
    .where("type", "is not", null)
    .orderBy("nameKey")
    .limit(limit);

export const findAccountsByPhone = (db, phone, limit) =>
  accounts(db, limit).where("phone", "=", phone).execute();

export const findAccountsByName = (db, name, limit) =>
  accounts(db, limit)
    .$call(matching(db, PROFILE_INDEX, name))
    .execute();
