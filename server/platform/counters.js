import { createHash } from "node:crypto";

import { sql } from "kysely";

// Counts within a window of time, kept in the database so that they hold across servers and
// restarts. Keys are stored hashed, since they name logins and addresses.

const storedKey = (key) => createHash("sha256").update(key).digest("base64url");

/** Counts one more. Returns how long to wait, in milliseconds, if that passes `max`; else 0. */
export async function countTowardLimit({ db, now }, key, { max, windowMs }) {
  const moment = now();
  // A window that ends too far ahead was opened on a wrong clock.
  const ifEnded = (fresh, otherwise) =>
    sql`case when counters."endsAt" not between ${moment + 1} and ${moment + 2 * windowMs} then ${fresh} else ${otherwise} end`;
  const { count, endsAt } = await db
    .insertInto("counters")
    .values({ key: storedKey(key), count: 1, endsAt: moment + windowMs })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet({
        count: ifEnded(sql`1`, sql`counters.count + 1`),
        endsAt: ifEnded(sql`excluded."endsAt"`, sql`counters."endsAt"`),
      }),
    )
    .returning(["count", "endsAt"])
    .executeTakeFirstOrThrow();
  return count > max ? endsAt - moment : 0;
}

export async function resetCounters({ db }, keys) {
  await db.deleteFrom("counters").where("key", "in", keys.map(storedKey)).execute();
}

export async function removeEndedCounters({ db, now }) {
  await db.deleteFrom("counters").where("endsAt", "<=", now()).execute();
}
