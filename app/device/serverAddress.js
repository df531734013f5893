/** Where the server is. The web build leaves it empty and calls the origin that served it. */
export const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/$/, "") ?? "";

/** Stored file URLs are paths on the server, and a phone needs them whole. */
export const fileAddress = (path) => SERVER_URL + path;
