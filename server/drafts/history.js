import { DRAFT_LIMITS } from "@tarim-agi/rules/limits";

// A `revision` is known to a client only if the response reaches it, so a client also numbers its own
// changes. `changes` is a version vector: the latest `{ writer, count }` of each writer, the newest last.

const includes = (changes = [], { writer, count }) =>
  changes.some((change) => change.writer === writer && change.count >= count);

/** Whether a save brings no change that the stored draft has not had. */
export const isAlreadySaved = ({ changes }, stored) =>
  Boolean(changes) && (changes.length === 0 || includes(stored?.changes, changes.at(-1)));

/** Whether a save was made on top of the stored draft, so that it overwrites nothing unseen. */
export function continues(sent, stored) {
  const newest = stored.changes.at(-1);
  return sent.revision === stored.revision || (Boolean(newest) && includes(sent.changes, newest));
}

// A client that numbers nothing must still count as the newest writer.
const UNNUMBERED = [{ writer: "", count: 0 }];

export function mergeChanges(stored, { changes = UNNUMBERED }) {
  const others = stored?.changes.filter(({ writer }) => !changes.some((change) => change.writer === writer));
  return [...(others ?? []), ...changes].slice(-DRAFT_LIMITS.writers);
}
