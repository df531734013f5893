import { phone } from "./phone";
import { startProcess } from "./process";
import { server } from "./server";

const TAPPABLE = /^(button|link|tab|radio|checkbox|switch|option)$/;

/** Starts the app from its entry file, cold, and returns ways to use it. `prepare` runs just before. */
export async function launch({ link = null, prepare } = {}) {
  Object.assign(phone, { openingLink: link, showsSplash: true });
  const { testing, emit } = startProcess();
  const { AppRegistry, AppState, Platform, StyleSheet } = require("react-native");
  const { createElement } = require("react");
  const scheduler = require("scheduler");
  const { fireEvent, render, waitFor } = testing;

  prepare?.();
  const registered = jest.spyOn(AppRegistry, "registerComponent").mockImplementation(() => {});
  require("#/index");
  const screen = render(createElement(registered.mock.lastCall[1]()));
  await waitFor(() => expect(phone.showsSplash).toBe(false));

  function whatIsShown({ message }) {
    const texts = screen
      .queryAllByText(/\p{L}/u)
      .map(({ children }) => children.filter((part) => part.trim).join(""));
    return new Error(`${message}. On the screen: ${texts.join(" | ")}`);
  }

  /** Of several, the last is the one on top. */
  function topmost(by, wanted, options) {
    const found = screen[`queryAllBy${by}`](wanted, options).at(-1);
    if (!found) throw new Error(`Found no ${options?.name ?? wanted}`);
    return found;
  }
  const until = (succeeds) => waitFor(succeeds, { onTimeout: whatIsShown });
  const find = (by, wanted) => until(() => topmost(by, wanted));
  const tappable = (name) => topmost("Role", TAPPABLE, { name, disabled: false });

  const app = {
    screen,
    waitFor,
    fireEvent,
    emit,
    control: (name) => until(() => tappable(name)),
    labelled: (label) => find("LabelText", label),
    see: (text) => find("Text", text),
    seeTyped: (text) => find("DisplayValue", text),
    gone: (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0)),

    async tap(...names) {
      for (const name of names) {
        await app.control(name);
        // No finger is quicker than the effects of the render that it saw.
        await new Promise((resolve) =>
          scheduler.unstable_scheduleCallback(scheduler.unstable_IdlePriority, resolve),
        );
        await until(() => void fireEvent.press(tappable(name)));
      }
    },

    async fillIn(fields) {
      for (const [label, text] of Object.entries(fields))
        fireEvent.changeText(await app.labelled(label), text);
    },

    /** Picks a line of a `SelectField` in the system's picker. */
    async choose(label, line) {
      if (Platform.OS === "ios") await app.tap(new RegExp(`^${label}: `));
      const picker = screen.UNSAFE_getAllByProps({ prompt: label })[0];
      const index = picker.props.children.findIndex((item) => item.props.label === line);
      fireEvent(picker, "valueChange", index, index);
    },

    /** Android's Back button, which goes to the topmost dialog if there is one. */
    pressBack() {
      const dialog = screen.UNSAFE_queryAllByType(require("react-native").Modal).at(-1);
      if (dialog) fireEvent(dialog, "requestClose");
      else emit("hardwareBackPress");
    },

    styleOf: ({ props }) => StyleSheet.flatten(props.style),

    /** The native views that hold `element`, from the inside out. */
    viewsAround: ({ parent }) =>
      parent ? [...(typeof parent.type === "string" ? [parent] : []), ...app.viewsAround(parent)] : [],

    /** Whether Android would let a scroller or a pager take the drags of the topmost zoom. */
    zoomLosesDrags() {
      const zoom = screen.UNSAFE_getAllByType(require("#/components/photos/Zoomable").default).at(-1);
      const types = app.viewsAround(zoom).map(({ type }) => type);
      const inWindow = types.includes("Modal") ? types.slice(0, types.indexOf("Modal")) : types;
      return (
        inWindow.findLast((type) => /Scroll|Pager|GestureHandlerRoot/.test(type)) !==
        "RNGestureHandlerRootView"
      );
    },

    moveTo(state) {
      AppState.currentState = state;
      emit("appState", state);
    },
  };
  return app;
}

/** Starts the app on a phone where `user` has signed in before. `page` is a path to open by a link. */
export async function launchAs(user, { page, ...options } = {}) {
  const keep = (key, state) => phone.storage.set(key, JSON.stringify({ state, version: 0 }));
  keep("session", { profile: await server.call(user, "get", "/me") });
  keep("preferences", { hasBeenWelcomed: true });
  phone.keychain.set("token", user.token);
  return launch({ link: page && server.url + page, ...options });
}

/** Starts the app without a screen, as the system does for a background task, and waits for that to end. */
export async function runBackgroundTasks() {
  const { ExpoTaskManager } = startProcess().modules;
  require("react-native").AppState.currentState = "background";
  require("#/index");
  for (const taskName of phone.backgroundTasks) {
    await new Promise((resolve) => {
      ExpoTaskManager.notifyTaskFinishedAsync = resolve;
      ExpoTaskManager.emit(ExpoTaskManager.EVENT_NAME, { executionInfo: { taskName } });
    });
  }
}
