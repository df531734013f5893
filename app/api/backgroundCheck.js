import { backgroundTask } from "#/device/backgroundTask";
import { useSession } from "#/stores/session";

import { pushGateway } from "./pushGateway";
import { restoreSession } from "./session";

// The system may start the app for this alone, with no screen and so with no start-up.
backgroundTask.define(async () => {
  if (!useSession.getState().token) await restoreSession();
  if (useSession.getState().token) await pushGateway.catchUp();
});
