import { create } from "zustand";
import { persist } from "zustand/middleware";

import { keptOnDevice } from "./storage";

/** What this device remembers, whoever uses it. */
export const usePreferences = create(
  persist(
    () => ({
      theme: "system",
      // True while a choice of theme has not reached the account.
      isThemeUnsent: false,
      // Multiplies the system's text size. It suits a screen, so the account does not carry it.
      textScale: 1,
      adLayout: "grid",
      hasBeenWelcomed: false,
      // "phone" or "email": what the last account here signed in with. Null until one has.
      loginKind: null,
      // Where a visitor said they are.
      provinceId: null,
      isLocationBannerDismissed: false,
      // The market's, the latest first. Sign-out wipes them.
      recentSearches: [],
      // The screen to reopen if Android ends the app while the camera is open.
      interruptedRoute: null,
    }),
    keptOnDevice("preferences"),
  ),
);
