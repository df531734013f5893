import { TRUST_TITLES } from "#/text/trustTitles";
import { WELCOME } from "#/text/welcome";

import WelcomeScreen from "./WelcomeScreen";

export default [
  { name: "Welcome", path: "giris", title: WELCOME.signIn, component: WelcomeScreen, hasDeferredPart: true },
  { name: "Terms", path: "kosullar", title: TRUST_TITLES.terms },
];
