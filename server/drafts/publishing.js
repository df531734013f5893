import { revisionField } from "@tarim-agi/rules/schemas/draft";

import { creationRoute } from "#server/platform/http/creation.js";
import { atomically } from "#server/platform/transactions.js";

import { closeDraft } from "./actions.js";

/** A `creationRoute` for posts. It ends the draft with the post's id in the same transaction. */
export function publishingRoute(publish, { body, ...options }) {
  const publishDraft = (context, caller, { draftRevision, ...post }) =>
    atomically(context, async (context) => {
      const outcome = await publish(context, caller, post);
      if (post.id) await closeDraft(context, caller.id, post.id, draftRevision);
      return outcome;
    });
  return creationRoute(publishDraft, { ...options, body: body.shape({ draftRevision: revisionField() }) });
}
