import { atomically } from "#server/platform/transactions.js";
import { lockProfile } from "#server/profiles/queries.js";

import { setCause } from "./queries.js";

// For the areas above this one. `{ ownerId }` names all of an owner's services, `{ ownerId, id }` one.

function changeCause(context, which, cause, applies) {
  return atomically(context, async ({ db }) => {
    await lockProfile(db, which.ownerId);
    await setCause(db, which, cause, applies);
  });
}

export const hideServices = (context, which, cause) => changeCause(context, which, cause, true);

export const restoreServices = (context, which, cause) => changeCause(context, which, cause, false);
