import { samplePhoto } from "#server/testing/samples.js";

// Covered screens stay in the page, so everything here finds only what can be seen.

export const button = (scope, name) => scope.getByRole("button", { name, exact: typeof name === "string" });
export const link = (scope, name) => scope.getByRole("link", { name });
export const heading = (scope, name) => scope.getByRole("heading", { name });
export const text = (scope, words) => scope.getByText(words).filter({ visible: true });
export const field = (scope, label) => scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const dialog = (page) => page.getByRole("dialog").last();
export const card = (page, words) => page.getByRole("article").filter({ hasText: words });
export const tab = (page, name) => link(page.getByRole("navigation"), name);

/** Types into fields, and chooses in pickers, by their labels. */
export async function fillIn(scope, values) {
  for (const [label, value] of Object.entries(values)) {
    const control = field(scope, label);
    const isPicker = await control.evaluate((element) => element.tagName === "SELECT");
    await (isPicker ? control.selectOption({ label: value }) : control.fill(value));
  }
}

export async function photoFile(options) {
  return { name: "foto.jpg", mimeType: "image/jpeg", buffer: await samplePhoto(options) };
}

/** Taps a control that opens the file chooser, and chooses these files. */
export async function chooseFiles(page, control, files) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), control.click()]);
  await chooser.setFiles(files);
}

/** Drags fingers across the page at once, each `[fromX, toX]`. Playwright itself can only tap. */
export async function drag(page, ...fingers) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => session.send("Input.dispatchTouchEvent", { type, touchPoints });
  const at = (part) => fingers.map(([from, to], id) => ({ id, x: from + (to - from) * part, y: 250 }));
  await touch("touchStart", at(0));
  for (const part of [0.25, 0.5, 0.75, 1]) await touch("touchMove", at(part));
  await touch("touchEnd", []);
}
