import Constants from "expo-constants";

export const RELEASE = Constants.expoConfig?.version;

// A phone app carries all of its code, and the store replaces it whole.

export const keepForOffline = () => {};

export const awaitSharedScript = () => {};

export const onDemand = (loading) => loading;
