import { readFileSync } from "node:fs";
import { setTimeout as pause } from "node:timers/promises";

const TESTING_LIBRARY = readFileSync(
  new URL(import.meta.resolve("@testing-library/dom/dist/@testing-library/dom.umd.js")),
  "utf8",
);
const PATIENCE_MS = 20_000;

/** Runs in the page. Of several controls, the last is the one on top. */
function prepare() {
  const { isInaccessible, screen } = window.TestingLibraryDom;
  window.findControl = (by, wanted, name) => {
    const found = screen[`queryAllBy${by}`](wanted, { name }).findLast(
      (element) => !isInaccessible(element) && !element.closest('[aria-disabled="true"], :disabled'),
    );
    if (!found) throw new Error(`Found no ${name ?? wanted}`);
    return found;
  };

  window.errors = [];
  addEventListener("error", ({ message }) => window.errors.push(message));
  addEventListener("unhandledrejection", ({ reason }) => window.errors.push(String(reason)));
  addEventListener("securitypolicyviolation", ({ blockedURI }) =>
    window.errors.push(`Blocked ${blockedURI}`),
  );
}

/** Runs in the page, and stands in for the system's file chooser. */
function chooseNext(bytes) {
  addEventListener(
    "click",
    function choose({ target }) {
      if (target.type !== "file") return;
      removeEventListener("click", choose, true);
      const chosen = new DataTransfer();
      chosen.items.add(new File([Uint8Array.from(bytes)], "foto.jpg", { type: "image/jpeg" }));
      Object.assign(target, { files: chosen.files, disabled: true }).dispatchEvent(new Event("change"));
    },
    true,
  );
}

const source = (input) => (input instanceof RegExp ? String(input) : JSON.stringify(input));
const callOf = (code, ...inputs) => `(${code})(${inputs.map(source).join()})`;
const finding = (...query) => callOf("window.findControl", ...query);

/** What a person does in the browser of a driver. Each step waits until it can be done. */
export function userOf({ goto, run, element }) {
  async function patiently(step) {
    const patience = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      try {
        return await step();
      } catch (cause) {
        if (patience.aborted)
          throw new Error(`${cause.message}\nOn the page: ${await run("document.body.innerText")}`, {
            cause,
          });
        await pause(100);
      }
    }
  }

  const click = (...query) =>
    patiently(async () => {
      await run(`${finding(...query)}.scrollIntoView({ block: "center" })`);
      const control = await element(finding(...query));
      await control.click();
      return control;
    });

  const user = {
    async open(url) {
      await goto(url);
      await run(`(() => { ${TESTING_LIBRARY}\n${callOf(prepare)} })()`);
    },
    tap: (role, name) => click("Role", role, name),
    type: async (label, text) => (await click("LabelText", label)).type(text),
    /** Types on where the caret is. */
    typeOn: async (label, text) => (await element(finding("LabelText", label))).type(text),
    search: async (text) => (await click("Role", "combobox", "Ürün ara")).type(`${text}\n`),
    choose: (label, line) =>
      patiently(() =>
        run(`((select) => {
          select.value = [...select.options].find(({ text }) => text === ${source(line)}).value;
          select.dispatchEvent(new Event("change", { bubbles: true }));
        })(${finding("LabelText", label)})`),
      ),
    async addPhoto(name, bytes) {
      await run(callOf(chooseNext, [...bytes]));
      await user.tap("button", name);
    },
    see: (text) => patiently(() => run(`Boolean(${finding("Text", text)})`)),
    heightOf: (label) => run(`${finding("LabelText", label)}.offsetHeight`),
    waitFor: (isTrue) =>
      patiently(async () => {
        if (!(await run(callOf(isTrue)))) throw new Error(`Never came true: ${isTrue}`);
      }),
    errors: () => run("window.errors"),
  };
  return user;
}
