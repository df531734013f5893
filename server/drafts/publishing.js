import { revisionField } from "@tarim-agi/rules/schemas/draft";

import { creationRoute } from "#server/platform/http/creation.js";
import { oneAtATime } from "#server/platform/steps.js";
import { atomically } from "#server/platform/transactions.js";

import { closeDraft } from "./actions.js";

/**
 * A `creationRoute` for posts. It ends the draft with the post's id in the same transaction. Posts
 * that want one lock take turns: by `queueKey(post)`, or else by their author.
 */
export function publishingRoute(publish, { body, queueKey, ...options }) {
  const publishDraft = (context, caller, { draftRevision, ...post }) =>
    atomically(context, async (context) => {
      const outcome = await publish(context, caller, post);
      if (post.id) await closeDraft(context, caller.id, post.id, draftRevision);
      return outcome;
    });
  const publishInTurn = (context, caller, post) =>
    oneAtATime(queueKey?.(post) ?? caller.id, () => publishDraft(context, caller, post));
  return creationRoute(publishInTurn, { ...options, body: body.shape({ draftRevision: revisionField() }) });
}
