import "./device/polyfills";

import { registerRootComponent } from "expo";

import "./api/backgroundCheck";
import App from "./App";

registerRootComponent(App);
