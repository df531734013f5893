import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const NAME = "check-notifications";
// The least that Android allows. Either system may wait much longer.
const INTERVAL_MINUTES = 15;

/** Work that the system runs now and then while the app is closed. Define it as the app's code loads. */
export const backgroundTask = {
  define: (work) =>
    defineTask(NAME, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    ),
  start: () => registerTaskAsync(NAME, { minimumInterval: INTERVAL_MINUTES }),
  stop: () => unregisterTaskAsync(NAME),
};
