import AsyncStorage from "@react-native-async-storage/async-storage";
import { useStore } from "zustand";

import { createDraftStore } from "./draftStore";
import { writeToDevice } from "./storage";

export const draftStore = createDraftStore(AsyncStorage, writeToDevice);

export const { load: loadDrafts, wipe: wipeDrafts } = draftStore;

export const useDraftStore = (selector) => useStore(draftStore, selector);
