import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";

import Screen, { ScrollBody } from "#/components/ui/Screen";
import { RowsSkeleton } from "#/components/ui/Skeleton";
import { FLEX } from "#/components/ui/Stacks";
import TopBar from "#/components/ui/TopBar";
import { lazyModule } from "#/hooks/lazyModule";
import { useOwnProfile } from "#/stores/session";

import CrashBoundary from "./CrashBoundary";
import MainArea from "./MainArea";

const { load, useModule: useDeferredScreens } = lazyModule(() => import("./deferredScreens"));

export const loadDeferredScreens = load;

function Placeholder({ definition, children }) {
  return (
    <Screen>
      <TopBar title={definition.title} isTab={Boolean(definition.tab)} />
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}

function Deferred({ definition, ...props }) {
  const Component = useDeferredScreens()?.[definition.name];
  if (Component) return <Component {...props} />;
  return (
    <Placeholder definition={definition}>
      <RowsSkeleton />
    </Placeholder>
  );
}

/** Sends a visitor to sign in. The screen appears here when they have, and closes if they would rather not. */
function SignInGate({ definition, navigation, startedCovered }) {
  // After a reload, the welcome was over it from the start.
  const hasAsked = useRef(startedCovered);
  useFocusEffect(
    useCallback(() => {
      if (hasAsked.current) navigation.goBack();
      else navigation.navigate("Welcome", { neden: definition.signInReason ?? "devam" });
      hasAsked.current = true;
    }, [navigation, definition]),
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
    const startedCovered = useRef(!isFocused).current;
    if (isFocused && !wasSeen) setWasSeen(true);
    if (!wasSeen) return null;

    const isGated = definition.needsAccount && !profile?.type;
    const shared = { definition, ...props };
    return (
      <MainArea style={FLEX.share}>
        <CrashBoundary>
          {isGated ? (
            <SignInGate {...shared} startedCovered={startedCovered} />
          ) : (
            // What one account had open is never handed to the next.
            <Component key={definition.needsAccount ? profile.id : undefined} {...shared}>
              {definition.hasDeferredPart && <Deferred {...shared} />}
            </Component>
          )}
        </CrashBoundary>
      </MainArea>
    );
  };
}
