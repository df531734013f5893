import "./device/polyfills";

import { registerRootComponent } from "expo";

import "./api/backgroundCheck";
import App from "./App";
import { awaitSharedScript } from "./device/release";

registerRootComponent(App);
// After Expo has set up its loader, and before the first screen is drawn.
awaitSharedScript();
