import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { queryClient } from "./api/cache";
import { awaitsOwnView } from "./api/seeding";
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
  useEffect(() => void hideSplash({ isWaiting: awaitsOwnView }), []);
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
      <QueryClientProvider client={queryClient}>
        <ThemeProvider scheme={scheme} textScale={textScale}>
          <Screens />
        </ThemeProvider>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
