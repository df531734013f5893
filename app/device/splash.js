import { preventAutoHideAsync } from "expo-splash-screen";

// Left to itself it goes before the fonts and the session are read, and bares an empty screen.
preventAutoHideAsync();

export { hide as hideSplash } from "expo-splash-screen";
