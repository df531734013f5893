import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { cachePersistence, queryClient, saveCache } from "./api/cache";
import GestureRoot from "./components/ui/GestureRoot";
import { watchForCrashes } from "./device/crashReports";
import { hideSplash } from "./device/splash";
import { useColorSchemeChoice } from "./hooks/useColorSchemeChoice";
import { useStartUp } from "./hooks/useStartUp";
import RootStack from "./navigation/RootStack";
import { usePreferences } from "./stores/preferences";
import { useAppFonts } from "./theme/fonts";
import { ThemeProvider } from "./theme/ThemeProvider";

watchForCrashes();

function Screens() {
  useEffect(() => void hideSplash(), []);
  return (
    <GestureRoot>
      <RootStack />
    </GestureRoot>
  );
}

export default function App() {
  const hasFonts = useAppFonts();
  const hasStarted = useStartUp();
  const scheme = useColorSchemeChoice();
  const textScale = usePreferences((preferences) => preferences.textScale);
  if (!hasFonts || !hasStarted) return null;

  return (
    <SafeAreaProvider>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={cachePersistence}
        onSuccess={saveCache}
      >
        <ThemeProvider scheme={scheme} textScale={textScale}>
          <Screens />
        </ThemeProvider>
      </PersistQueryClientProvider>
    </SafeAreaProvider>
  );
}
