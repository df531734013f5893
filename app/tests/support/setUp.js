import { format } from "node:util";

import "react-native-gesture-handler/jestSetup";

import { resetPhone } from "./phone";
import { killApp, startProcess } from "./process";
import { server } from "./server";

// These draw or animate on the native side, and their makers supply the stand-ins.
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

jest.mock("react-native-webview", () => require("./WebView"));

// Responses come from a real server whenever they come, so React renders by itself, as on a phone.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

// The topic editor's library leaves a timer running that warns, and does nothing, once the editor has gone.
const LATE_TIMER = "Editor isn't ready yet";

let complaints;
for (const level of ["error", "warn"]) console[level] = (...message) => complaints.push(format(...message));

beforeAll(async () => {
  await server.start();
  process.env.EXPO_PUBLIC_SERVER_URL = server.url;
});

// With a cold cache Babel takes minutes over the whole app. No test's time limit should include that.
beforeAll(() => {
  complaints = [];
  resetPhone();
  startProcess();
  require("#/App");
  require("#/navigation/deferredScreens");
  require("#/screens/welcome/SignInStep");
  killApp();
}, 600_000);
afterAll(() => server.stop());

beforeEach(() => {
  complaints = [];
  resetPhone();
});

afterEach(() => {
  killApp();
  expect(complaints.filter((complaint) => complaint !== LATE_TIMER)).toEqual([]);
});

/** Takes what the console was told about `subject` out of what fails a test. */
export function expectComplaintsAbout(subject) {
  expect(complaints.some((complaint) => complaint.includes(subject))).toBe(true);
  complaints = complaints.filter((complaint) => !complaint.includes(subject));
}
