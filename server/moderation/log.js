import { randomUUID } from "node:crypto";

import { insertLogEntry } from "./logQueries.js";

/** Records a moderator's decision, within its transaction. `subjectId` is the profile that it concerns. */
export function logDecision({ db, now }, { moderatorId, action, subjectId, targetType, targetId, reason }) {
  const entry = { moderatorId, action, subjectId, targetType, targetId, reason };
  return insertLogEntry(db, { id: randomUUID(), ...entry, createdAt: now() });
}
