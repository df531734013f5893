import { downloadFile } from "./networking";
import { cacheFile, phone, readFile } from "./phone";

const CAMERA_SIZE = { width: 4000, height: 3000 };

const standing = (name) => async () => {
  const state = phone.permissions[name];
  const status = { granted: "granted", unasked: "undetermined" }[state] ?? "denied";
  return { status, granted: state === "granted", canAskAgain: state !== "blocked", expires: "never" };
};

const ask = (name) => () => {
  if (["unasked", "denied"].includes(phone.permissions[name])) phone.permissions[name] = phone.answer;
  return standing(name)();
};

const pick = async () => ({ canceled: false, assets: await phone.picker() });

/** A native object that holds a bitmap until it is released. */
function withBitmap(object) {
  phone.bitmaps.add(object);
  return Object.assign(object, { release: () => phone.bitmaps.delete(object) });
}

/** Keeps track of an image's size, and leaves its bytes as they are. */
function manipulate(uri) {
  let size = CAMERA_SIZE;
  const context = withBitmap({
    resize({ width }) {
      size = { width, height: (size.height * width) / size.width };
      return context;
    },
    async renderAsync() {
      const [bytes, rendered] = [readFile(uri), size];
      async function saveAsync({ format }) {
        phone.savedImages.push({ ...rendered, format });
        return { uri: cacheFile("ImageManipulator", bytes) };
      }
      return withBitmap({ ...rendered, saveAsync });
    },
  });
  return context;
}

const HIGH_ACCURACY = 4;

/** As in a field: Android has no network location there, and uses the GPS only at a high accuracy. */
async function currentPosition({ accuracy, mayShowUserSettingsDialog = true }) {
  if (require("react-native").Platform.OS === "android") {
    if (mayShowUserSettingsDialog) phone.settingsDialogs += 1;
    if (accuracy < HIGH_ACCURACY) throw new Error("Current location is unavailable");
  }
  return { coords: phone.position };
}

const nothing = async () => {};

/** The native halves of Expo's packages, by the names that their JavaScript asks for. */
export const expoModules = () => ({
  ExpoGo: null,
  FileSystem: { ...phone.fileSystem, downloadFileAsync: downloadFile },
  ExpoImage: { clearDiskCache: async () => (phone.hasImageCache = false) },
  ExpoImageManipulator: { manipulate },
  ExpoLinking: { getLinkingURL: () => phone.openingLink },
  ExpoDocumentPicker: {
    // Android may know no more of a file than its name.
    getDocumentAsync: async () =>
      phone.document
        ? {
            canceled: false,
            assets: [{ uri: cacheFile("DocumentPicker", phone.document), name: "liste.xlsx" }],
          }
        : { canceled: true, assets: null },
  },
  ExpoSharing: { shareAsync: async (uri) => phone.sharedFiles.push(uri) },
  ExpoSplashScreen: { preventAutoHideAsync: nothing, hide: () => (phone.showsSplash = false) },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => phone.keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => phone.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => phone.keychain.delete(key),
  },
  ExponentImagePicker: {
    requestCameraPermissionsAsync: ask("camera"),
    launchCameraAsync: pick,
    launchImageLibraryAsync: pick,
    async getPendingResultAsync() {
      const assets = phone.picturesOfEndedApp;
      phone.picturesOfEndedApp = null;
      return assets && { canceled: false, assets };
    },
  },
  ExpoLocation: {
    getForegroundPermissionsAsync: standing("location"),
    requestForegroundPermissionsAsync: ask("location"),
    hasServicesEnabledAsync: async () => true,
    getCurrentPositionAsync: currentPosition,
    getLastKnownPositionAsync: async ({ maxAge = Infinity }) =>
      phone.lastFix?.age <= maxAge ? { coords: phone.lastFix } : null,
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: standing("notifications"),
    requestPermissionsAsync: ask("notifications"),
  },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: nothing },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationsHandlerModule: {},
  ExpoTopicSubscriptionModule: {},
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (identifier, content) => phone.tray.push({ identifier, content }),
  },
  ExpoNotificationPresenter: { dismissAllNotificationsAsync: async () => (phone.tray = []) },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: () =>
      phone.tappedNotification && { notification: { request: phone.tappedNotification } },
    clearLastNotificationResponse: () => (phone.tappedNotification = null),
  },
  ExpoTaskManager: {
    EVENT_NAME: "TaskManager.executeTask",
    isTaskRegisteredAsync: async (name) => phone.backgroundTasks.has(name),
  },
  ExpoBackgroundTask: {
    getStatusAsync: async () => 2,
    registerTaskAsync: async (name) => phone.backgroundTasks.add(name),
    unregisterTaskAsync: async (name) => phone.backgroundTasks.delete(name),
  },
});
