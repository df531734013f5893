import { getPathFromState, getStateFromPath } from "@react-navigation/native";
import { getLinkingURL } from "expo-linking";

import { SERVER_URL } from "#/device/serverAddress";
import { usePreferences } from "#/stores/preferences";

import { STACK_ROUTES, TAB_ROUTES } from "./routes";

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** The tab that lies beneath a linked screen, by the first part of its address. Otherwise it is the market. */
const TABS_BENEATH = {
  hizmet: "ServiceList",
  "hizmet-ekle": "ServiceList",
  kisiler: "ServiceList",
  forum: "ForumList",
  konu: "ForumList",
  "konu-ac": "ForumList",
  hesap: "Account",
  "hesap-silme": "Account",
  moderasyon: "Account",
};

function stateWithTabBeneath(address, config) {
  const state = getStateFromPath(address, config);
  const [home, linked] = state?.routes ?? [];
  const tab = TABS_BENEATH[STACK_ROUTES.find(({ name }) => name === linked?.name)?.path.split("/")[0]];
  return tab ? { ...state, routes: [{ ...home, state: { routes: [{ name: tab }] } }, linked] } : state;
}

const isWelcome = (state) => state?.routes.at(-1).name === "Welcome";

/** The welcome's address names the screen beneath it in `sonra`, so that a reload still returns there. */
function addressOf(state, config) {
  if (!isWelcome(state) || state.routes.length === 1) return getPathFromState(state, config);
  const beneath = state.routes.slice(0, -1);
  const address = getPathFromState({ routes: beneath, index: beneath.length - 1 }, config);
  const sonra = ["/", "/pazar"].includes(address) ? undefined : address;
  const { name, params } = state.routes.at(-1);
  return getPathFromState({ routes: [{ name, params: { ...params, sonra } }] }, config);
}

function stateAt(address, config) {
  const state = stateWithTabBeneath(address, config);
  const top = state?.routes.at(-1);
  if (!isWelcome(state) || !/^\/\w/.test(top.params?.sonra)) return state;
  const beneath = stateWithTabBeneath(String(top.params.sonra), config);
  return beneath && !isWelcome(beneath) ? { routes: [...beneath.routes, top] } : state;
}

export const LINKING = {
  getStateFromPath: stateAt,
  getPathFromState: addressOf,
  prefixes: ["tarimagi://", SERVER_URL].filter(Boolean),
  // The default gives up after 150 ms, which loses the link on a slow phone.
  getInitialURL: getLinkingURL,
  config: {
    initialRouteName: "Home",
    screens: { Home: { path: "", screens: pathsOf(TAB_ROUTES) }, ...pathsOf(STACK_ROUTES) },
  },
};

const isLinkToAScreen = (url) => /^(https?:\/\/[^/]+\/|tarimagi:\/\/)\w/.test(url ?? "");

/** What opens over Home when no link says otherwise: the screen that Android ended, or on a first visit the welcome. */
export function openingState() {
  const { interruptedRoute, hasBeenWelcomed } = usePreferences.getState();
  usePreferences.setState({ interruptedRoute: null });

  const isFirstVisit = !hasBeenWelcomed && !isLinkToAScreen(getLinkingURL());
  const route = interruptedRoute ?? (isFirstVisit ? { name: "Welcome" } : null);
  return route ? { routes: [{ name: "Home" }, route] } : undefined;
}
