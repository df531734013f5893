import { DAY } from "@tarim-agi/rules/time";

// A gap this long since any server last ran may be a wrong clock, which then gets as long to be corrected.
const LEAP = DAY;

/** Records the time. Returns `{ hasLeapt, isTrusted }`: what cannot be undone waits for a trusted clock. */
export async function watchClock({ db, now }) {
  const seenAt = now();
  const last = await db.selectFrom("clock").selectAll().executeTakeFirst();
  const hasLeapt = seenAt - last?.seenAt > LEAP;
  // A leap that lies in the future has been corrected.
  const earlierLeap = last?.leaptAt <= seenAt + LEAP / 2 ? last.leaptAt : 0;
  const leaptAt = hasLeapt ? seenAt : earlierLeap;
  await db
    .insertInto("clock")
    .values({ id: 1, seenAt, leaptAt })
    .onConflict((conflict) => conflict.column("id").doUpdateSet({ seenAt, leaptAt }))
    .execute();
  return { hasLeapt, isTrusted: seenAt - leaptAt >= LEAP };
}
