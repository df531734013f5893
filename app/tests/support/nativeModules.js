import { phone } from "./phone";

const LISTENING = { addListener() {}, removeListeners() {} };

function storage(isRunning) {
  const change = (apply) => (entries, done) => {
    // What an app does as the test takes it down, a killed process never gets to do.
    if (isRunning()) entries.forEach(apply);
    setImmediate(done, null);
  };
  return {
    getAllKeys: (done) => done(null, [...phone.storage.keys()]),
    multiGet: (keys, done) =>
      done(
        null,
        keys.map((key) => [key, phone.storage.get(key) ?? null]),
      ),
    multiSet: change(([key, value]) => phone.storage.set(key, value)),
    multiRemove: change((key) => phone.storage.delete(key)),
  };
}

function crashlytics(state) {
  const orBroken = (work) => async (input) => {
    if (state.isBroken) throw new Error("Crashlytics is out of order");
    work(input);
  };
  return {
    isCrashlyticsCollectionEnabled: state.isOn,
    isErrorGenerationOnJSCrashEnabled: true,
    isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
    setAttribute: orBroken(() => {}),
    deleteUnsentReports: orBroken(() => {}),
    setCrashlyticsCollectionEnabled: orBroken((isOn) => (state.isOn = isOn)),
    recordErrorPromise: orBroken((report) => state.isOn && state.reports.push(report)),
  };
}

/** The native halves of the packages that are not Expo's. */
export const nativeModules = (isRunning) => ({
  RNCAsyncStorage: storage(isRunning),
  RNCNetInfo: {
    ...LISTENING,
    configure() {},
    getCurrentState: async () => ({ type: "wifi", isConnected: true }),
  },
  FileReaderModule: { readAsDataURL: async ({ blobId, type }) => `data:${type};base64,${blobId}` },
  NativeRNFBTurboCrashlytics: phone.crashlytics && crashlytics(phone.crashlytics),
  NativeRNFBTurboApp: phone.crashlytics && {
    ...LISTENING,
    NATIVE_FIREBASE_APPS: [{ appConfig: { name: "[DEFAULT]" }, options: {} }],
  },
});
