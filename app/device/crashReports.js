/* global ErrorUtils */
import { TurboModuleRegistry } from "react-native";

/** True in a build whose host gave it Google services files. In any other, the library throws as it loads. */
export const CAN_REPORT_CRASHES = Boolean(TurboModuleRegistry.get("NativeRNFBTurboCrashlytics"));

/** Runs `work(library, crashlytics)` where there is Crashlytics. A report is never worth a failure. */
function silently(work) {
  if (!CAN_REPORT_CRASHES) return undefined;
  try {
    const library = require("@react-native-firebase/crashlytics");
    return work(library, library.getCrashlytics());
  } catch {
    return undefined;
  }
}

/** The kind of error and where in the code it arose. Its message stays behind: that may quote the user. */
function anonymous(error) {
  const kind = error?.name ?? "Error";
  const frames = error?.stack?.replace(error.message, "").match(/^ +at .*/gm) ?? [];
  return Object.assign(new Error(kind), { stack: [kind, ...frames].join("\n") });
}

/** Reports errors that nothing catches. The library sets its handler as it starts, and this goes before it. */
export const watchForCrashes = () =>
  silently((_library, crashlytics) => {
    const handle = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      // A development build collects nothing, and keeps the message for its developer.
      handle(crashlytics.isCrashlyticsCollectionEnabled ? anonymous(error) : error, isFatal),
    );
  });

export const reportCrash = (error) =>
  silently(({ recordError }, crashlytics) => recordError(crashlytics, anonymous(error)));

/** The library keeps the user's choice, since it needs it before any of this code runs. */
export const isReportingCrashes = () =>
  Boolean(silently((_library, crashlytics) => crashlytics.isCrashlyticsCollectionEnabled));

export const setReportingCrashes = (isOn) =>
  silently(({ deleteUnsentReports, setCrashlyticsCollectionEnabled }, crashlytics) =>
    // What crashed while reports were off must not be sent once they are on.
    Promise.allSettled([
      deleteUnsentReports(crashlytics),
      setCrashlyticsCollectionEnabled(crashlytics, isOn),
    ]),
  );
