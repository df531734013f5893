import { launchAs } from "./support/app";
import { phone } from "./support/phone";
import { server } from "./support/server";
import { expectComplaintsAbout } from "./support/setUp";

/* global ErrorUtils */

const PRIVATE = "Ayşe Yılmaz 0532 123 45 67";

let user;
beforeAll(async () => {
  user = await server.person("member");
});

/** Opens a screen that throws until the returned `fault.isFixed` is set. */
async function openCrashingScreen() {
  const fault = { isFixed: false };
  function prepare() {
    const passages = require("#/components/ui/Passages");
    const draw = passages.default;
    passages.default = function BrokenPassages(props) {
      if (!fault.isFixed) throw new TypeError(`Cannot show ${PRIVATE}`);
      return draw(props);
    };
  }
  const app = await launchAs(user, { page: "/kosullar", prepare });
  await app.see("Bu sayfa açılamadı");
  expectComplaintsAbout(PRIVATE);
  return { app, fault };
}

test("a screen that crashes shows a Turkish page, and can be tried again", async () => {
  const { app, fault } = await openCrashingScreen();
  fault.isFixed = true;
  await app.tap("Yeniden dene");
  await app.see("Kullanım koşulları");
});

test("a crash is reported with its place in the code, and without its message", async () => {
  phone.crashlytics = { isOn: true, reports: [] };
  const { app } = await openCrashingScreen();
  await app.waitFor(() => expect(phone.crashlytics.reports).toHaveLength(1));

  const report = JSON.stringify(phone.crashlytics.reports);
  expect(report).toMatch(/TypeError.*BrokenPassages/);
  expect(report).not.toMatch(/Ayşe|0532/);
});

test("a failing report goes unnoticed, and the way back still works", async () => {
  phone.crashlytics = { isOn: true, isBroken: true };
  const { app } = await openCrashingScreen();
  await app.tap("Geri");
  await app.gone("Bu sayfa açılamadı");
});

test("an error that nothing catches is reported without its message too", async () => {
  phone.crashlytics = { isOn: true, reports: [] };
  const endApp = jest.fn();
  const app = await launchAs(user, { prepare: () => ErrorUtils.setGlobalHandler(endApp) });
  ErrorUtils.getGlobalHandler()(new RangeError(PRIVATE), true);

  await app.waitFor(() => expect(endApp).toHaveBeenCalled());
  expect(phone.crashlytics.reports).toMatchObject([{ message: "RangeError" }]);
  expect(endApp.mock.lastCall[0].stack).not.toContain(PRIVATE);
});

test("the user turns reports off, and they stay off", async () => {
  phone.crashlytics = { isOn: true, reports: [] };
  const settings = await launchAs(user, { page: "/hesap" });
  await settings.tap(/^Çökme raporu gönder/);
  await settings.waitFor(() => expect(phone.crashlytics.isOn).toBe(false));

  const again = await launchAs(user, { page: "/hesap" });
  await again.screen.findByRole("switch", { name: /^Çökme raporu gönder/, checked: false });
});

test("a build without Firebase has no switch", async () => {
  const app = await launchAs(user, { page: "/hesap" });
  await app.see("Tema");
  await app.gone("Çökme raporu gönder");
});
