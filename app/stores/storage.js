import AsyncStorage from "@react-native-async-storage/async-storage";
import { createJSONStorage } from "zustand/middleware";

export const CACHE_KEY = "cache";

/** Writes a value, giving up the cached pages for it if the device is full. Returns whether it fitted. */
export async function writeToDevice(key, value) {
  const write = () => AsyncStorage.setItem(key, value);
  return write()
    .catch(() => AsyncStorage.removeItem(CACHE_KEY).then(write))
    .then(
      () => true,
      () => false,
    );
}

/** Options for zustand's `persist`. Start-up reads each store before the first screen. */
export const keptOnDevice = (name, partialize = (state) => state) => ({
  name,
  partialize,
  skipHydration: true,
  storage: createJSONStorage(() => ({ getItem: (key) => AsyncStorage.getItem(key), setItem: writeToDevice })),
});
