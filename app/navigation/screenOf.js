import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";

import CrashBoundary from "./CrashBoundary";
import MainArea from "./MainArea";
import Screen, { ScrollBody } from "../components/ui/Screen";
import { RowsSkeleton } from "../components/ui/Skeleton";
import { FLEX } from "../components/ui/Stacks";
import TopBar from "../components/ui/TopBar";
import { onDemand } from "../device/release";
import { useOwnProfile } from "../stores/session";

let deferredScreens = null;

export async function loadDeferredScreens() {
  deferredScreens = await onDemand(import("./deferredScreens"));
}

function Placeholder({ definition, children }) {
  return (
    <Screen>
      <TopBar title={definition.title} isTab={Boolean(definition.tab)} />
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

// Not React.lazy, which remembers a failed load for good and so would defeat "try again".
function Deferred({ definition, ...props }) {
  const [, setOutcome] = useState();
  useEffect(() => {
    if (deferredScreens) return;
    loadDeferredScreens().then(
      () => setOutcome("loaded"),
      (error) =>
        setOutcome(() => {
          throw error;
        }),
    );
  }, []);

  const Component = deferredScreens?.[definition.name];
  if (Component) return <Component {...props} />;
  return (
    <Placeholder definition={definition}>
      <RowsSkeleton />
    </Placeholder>
  );
}

/** Sends a visitor to sign in. The screen appears here when they have, and closes if they would rather not. */
function SignInGate({ definition, navigation }) {
  const hasAsked = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasAsked.current) navigation.goBack();
      else navigation.navigate("Welcome");
      hasAsked.current = true;
    }, [navigation]),
  );
  return <Placeholder definition={definition} />;
}

/** The component that a navigator shows for an entry of `ROUTES`. */
export function screenOf(definition) {
  const Component = definition.component ?? Deferred;

  return function RoutedScreen(props) {
    const profile = useOwnProfile();
    // Home lies beneath a shared link, and should cost no data until it is looked at.
    const isFocused = useIsFocused();
    const [wasSeen, setWasSeen] = useState(isFocused);
    if (isFocused && !wasSeen) setWasSeen(true);
    if (!wasSeen) return null;

    const Shown = definition.needsAccount && !profile?.type ? SignInGate : Component;

    return (
      <MainArea style={FLEX.share}>
        <CrashBoundary>
          {/* What one account had open is never handed to the next. */}
          <Shown key={definition.needsAccount ? profile?.id : undefined} definition={definition} {...props}>
            {definition.hasDeferredPart && <Deferred definition={definition} {...props} />}
          </Shown>
        </CrashBoundary>
      </MainArea>
    );
  };
}
