import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { documentTitle } from "@tarim-agi/rules/wording";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, useState } from "react";

import { keepForOffline } from "#/device/release";
import { dropCanonicalOnLeaving } from "#/device/serverPage";
import { loadSignIn } from "#/screens/welcome/WelcomeScreen";
import { useColors, useScheme } from "#/theme/ThemeProvider";

import HomeTabs from "./HomeTabs";
import { LINKING, openingState } from "./linking";
import { createStack } from "./navigators";
import { STACK_ROUTES } from "./routes";
import { loadDeferredScreens, screenOf } from "./screenOf";
import Shell from "./Shell";

const Root = createStack();

const SCREENS = STACK_ROUTES.map((route) => (
  <Root.Screen
    key={route.name}
    name={route.name}
    component={screenOf(route)}
    options={{ title: route.title }}
  />
));

const DOCUMENT_TITLE = { formatter: (options) => documentTitle(options?.title) };

// By then the first screen has its data and photos.
const PRELOAD_AFTER_MS = 4000;

export default function RootStack() {
  const isDark = useScheme() === "dark";
  const { page } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: page } }),
    [isDark, page],
  );
  const [initialState] = useState(openingState);

  useEffect(() => {
    // A screen that needs them tries again, and shows the failure.
    loadSignIn().catch(() => {});
    const timer = setTimeout(() => loadDeferredScreens().then(keepForOffline, () => {}), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <NavigationContainer
      theme={theme}
      linking={LINKING}
      initialState={initialState}
      documentTitle={DOCUMENT_TITLE}
      onStateChange={dropCanonicalOnLeaving}
    >
      <StatusBar style={isDark ? "light" : "dark"} />
      <Root.Navigator screenOptions={{ headerShown: false }} layout={(props) => <Shell {...props} />}>
        <Root.Screen name="Home" component={HomeTabs} />
        {SCREENS}
      </Root.Navigator>
    </NavigationContainer>
  );
}
