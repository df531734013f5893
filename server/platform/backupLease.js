import { randomUUID } from "node:crypto";

import { MINUTE } from "@tarim-agi/rules/time";

import { isDiskFull } from "./outages.js";

// A backup's snapshot may name a file whose record is deleted before the backup reaches it. So a
// backup holds a lease, during which no file is removed. That of a killed backup runs out.

export const LEASES_TABLE = "backupLeases";

const LEASE_MS = 10 * MINUTE;

export async function isBackupRunning({ db, now }) {
  // One that ends too far ahead was taken on a wrong clock.
  const running = db
    .selectFrom(LEASES_TABLE)
    .where((row) => row.between("endsAt", now(), now() + 2 * LEASE_MS));
  return Boolean(await running.select("id").executeTakeFirst());
}

/** Runs `work` under a lease. It must use another connection than `db`, which renews the lease meanwhile. */
export async function withBackupLease({ db, now }, work) {
  const id = randomUUID();
  // A full disk must not stop a backup. Nothing is deleted there either.
  const unlessFull = (query) =>
    query.execute().catch((error) => {
      if (!isDiskFull(error)) throw error;
    });
  function renew() {
    const endsAt = now() + LEASE_MS;
    const lease = db.insertInto(LEASES_TABLE).values({ id, endsAt });
    return unlessFull(lease.onConflict((conflict) => conflict.column("id").doUpdateSet({ endsAt })));
  }

  await renew();
  // A missed renewal costs at worst a file, which the backup then reports as missing.
  const timer = setInterval(() => renew().catch(() => {}), MINUTE);
  try {
    return await work();
  } finally {
    clearInterval(timer);
    await unlessFull(db.deleteFrom(LEASES_TABLE).where((row) => row("id", "=", id).or("endsAt", "<", now())));
  }
}
