import NetInfo from "@react-native-community/netinfo";

// Left on, NetInfo tests the connection by calling a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells `listener` whether the device has a network, now and on each change. */
export const watchNetwork = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
