import { REPORT_LIMITS } from "@tarim-agi/rules/limits";
import { REPORT_REASONS } from "@tarim-agi/rules/reports";

import { createClient } from "./client.js";
import { PASSWORD } from "./samples.js";

export const REASON = { reason: "Kapora istendiği görüldü." };

export const sampleReport = (targetType, { id }, changes) => ({
  targetType,
  targetId: id,
  reason: REPORT_REASONS[0],
  ...changes,
});

export const newMembers = (world, count = REPORT_LIMITS.toHide) =>
  Promise.all(Array.from({ length: count }, () => world.member()));

/** Reports an item as each of the users at once, and returns the reports. */
export const reportAs = (users, targetType, item) =>
  Promise.all(users.map((user) => user.ok.post("/reports", sampleReport(targetType, item))));

export const hideAs = (moderator, targetType, { id }) =>
  moderator.ok.post("/moderation/hidings", { targetType, targetId: id, ...REASON });

/** A new client for a user whose sign-ins have ended. */
export async function signInAgain({ origin, login, id }) {
  const { token } = await createClient(origin).ok.post("/auth/sign-in", { login, password: PASSWORD });
  return Object.assign(createClient(origin, token), { id, login });
}
