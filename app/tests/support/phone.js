import { server } from "./server";
// An in-memory file system that its makers ship, but leave out of their exports.
import * as fileSystem from "../../../node_modules/expo-file-system/mocks/FileSystem";

/** What outlives the app's process: the phone's storage and settings, and a record of what it was asked. */
export const phone = {};

export function resetPhone() {
  fileSystem.__resetMockFileSystem();
  Object.assign(phone, {
    fileSystem,
    storage: new Map(),
    keychain: new Map(),
    // Each is granted, unasked, denied or blocked; `answer` is what the user will say when asked.
    permissions: { camera: "unasked", location: "unasked", notifications: "unasked" },
    answer: "granted",
    // A function that returns the pictures which the user takes or picks.
    picker: null,
    picturesOfEndedApp: null,
    savedImages: [],
    bitmaps: new Set(),
    position: { latitude: 36.371234, longitude: 30.291234 },
    // Null, or `{ latitude, longitude, age }`.
    lastFix: null,
    settingsDialogs: 0,
    openingLink: null,
    openedLinks: [],
    // The bytes of the file that the user chooses, or null if they choose none.
    document: null,
    sharedFiles: [],
    // Stands for the photos that expo-image has stored.
    hasImageCache: true,
    tray: [],
    tappedNotification: null,
    backgroundTasks: new Set(),
    showsSplash: true,
    // Null in a build without Firebase; else `{ isOn, reports, isBroken }`.
    crashlytics: null,
    requests: [],
    // The method and path of the next request that the server gets but whose response is lost.
    losesResponseTo: null,
  });
}

export const readFile = (uri) => Buffer.from(new fileSystem.FileSystemFile(uri).bytesSync());

export const cachedFiles = (folder = fileSystem.cacheDirectory) =>
  new fileSystem.FileSystemDirectory(folder)
    .listAsRecords()
    .flatMap(({ uri, isDirectory }) => (isDirectory ? cachedFiles(uri) : uri));

export function writeFile(uri, bytes) {
  const file = new fileSystem.FileSystemFile(uri);
  file.create({ overwrite: true });
  file.write(Uint8Array.from(bytes));
  return file.uri;
}

let files = 0;
/** Each of Expo's packages has a `folder` of its own in the cache. */
export function cacheFile(folder, bytes) {
  new fileSystem.FileSystemDirectory(fileSystem.cacheDirectory + folder).create({ idempotent: true });
  return writeFile(`${fileSystem.cacheDirectory}${folder}/${(files += 1)}`, bytes);
}

/** A photo as the picker hands it over. */
export const picture = async () => ({
  uri: cacheFile("ImagePicker", await server.photo()),
  mimeType: "image/jpeg",
});
