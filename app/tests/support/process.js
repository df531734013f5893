import { expoModules } from "./expoModules";
import { nativeModules } from "./nativeModules";
import { networking } from "./networking";
import { phone } from "./phone";

const { setTimeout: startTimer } = globalThis;
let timers = [];
let endProcess = null;

// A process takes its timers with it, and the cache's run for days.
globalThis.setTimeout = (...inputs) => {
  const timer = startTimer(...inputs).unref();
  timers.push(timer);
  return timer;
};

/** Ends the app as the system would: at once, leaving only what is on the phone. */
export function killApp() {
  endProcess?.();
  endProcess = null;
}

function installExpoModules() {
  const core = require("expo-modules-core");
  const modules = Object.fromEntries(
    Object.entries(expoModules()).map(([name, members]) => [
      name,
      members && Object.assign(new core.NativeModule(), { __expo_module_name__: name }, members),
    ]),
  );
  for (const method of ["requireNativeModule", "requireOptionalNativeModule"]) {
    const ofPreset = core[method];
    core[method] = (name) => (name in modules ? modules[name] : ofPreset(name));
  }
  return modules;
}

/** Loads the app's every module afresh over the phone's native modules. Returns the tools to drive it. */
export function startProcess() {
  killApp();
  jest.resetModules();
  let isRunning = true;

  const { AppState, DeviceEventEmitter, Linking, NativeModules, Platform } = require("react-native");
  const emit = (...event) => isRunning && DeviceEventEmitter.emit(...event);
  for (const [name, value] of Object.entries(nativeModules(() => isRunning)))
    Object.defineProperty(NativeModules, name, { value, configurable: true });
  Object.assign(NativeModules.Networking, networking(Platform.OS, emit));
  const modules = installExpoModules();

  // As React Native and Expo set them up on a phone.
  globalThis.XMLHttpRequest = require("react-native/Libraries/Network/XMLHttpRequest").default;
  globalThis.FileReader = require("react-native/Libraries/Blob/FileReader").default;
  globalThis.FormData = require("react-native/Libraries/Network/FormData").default;
  jest.requireActual("expo/src/winter/FormData").installFormDataPatch(FormData);

  AppState.currentState = "active";
  AppState.addEventListener = (_change, listener) => DeviceEventEmitter.addListener("appState", listener);
  Linking.getInitialURL = async () => phone.openingLink;
  Linking.canOpenURL = async () => false;
  Linking.openURL = async (url) => phone.openedLinks.push(url);
  Linking.openSettings = () => Linking.openURL("app-settings:");

  const testing = require("@testing-library/react-native/pure");
  // A slow machine must not fail a test that is right.
  testing.configure({ asyncUtilTimeout: 20_000 });
  endProcess = () => {
    isRunning = false;
    if (!testing.screen.isDetached) testing.screen.unmount();
    timers.forEach((timer) => clearTimeout(timer));
    timers = [];
  };
  return { testing, modules, emit };
}
