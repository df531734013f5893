import { useEffect, useState } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import MessageHost from "#/components/messages/MessageHost";
import Icon from "#/components/ui/Icon";
import { FLEX, HStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { useWipeOnDeletion } from "#/hooks/useAccount";
import { useLayout } from "#/hooks/useLayout";
import { useSite } from "#/hooks/useSite";
import { useIsKeyboardOpen, WindowInsetsContext } from "#/hooks/useWindowInsets";
import { useIsOnline } from "#/stores/connection";
import { useSession, welcomeStep } from "#/stores/session";
import { COMMON } from "#/text/common";
import { themedStyles } from "#/theme/ThemeProvider";

import OverlayHistory from "./OverlayHistory";
import SideRail from "./SideRail";

function useBanner() {
  const isDemo = useSite().data?.isDemo;
  if (!useIsOnline()) return { icon: "cloud-offline-outline", message: COMMON.offline.banner };
  return isDemo ? { icon: "flask-outline", message: COMMON.demo } : null;
}

/** Only an account has live updates, so their code waits in the deferred file. */
function DeferredLiveUpdates(props) {
  const [deferred, setDeferred] = useState(null);
  const isOnline = useIsOnline();
  useEffect(() => {
    // After a failure, the next screen or a connection that is back tries again.
    if (!deferred) import("./deferredScreens").then(setDeferred, () => {});
  }, [deferred, isOnline, props.route.key]);

  return deferred && <deferred.LiveUpdates {...props} />;
}

/** What surrounds every screen: the offline banner, the side rail, toasts, dialogs and live updates. */
export default function Shell({ state, navigation, children }) {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  // The keyboard covers the home bar.
  const insets = useIsKeyboardOpen() ? { ...safeArea, bottom: 0 } : safeArea;
  const { isWide } = useLayout();
  const banner = useBanner();
  const hasAccount = useSession((session) => Boolean(session.profile));
  const isWelcoming = state.routes.some(({ name }) => name === "Welcome");

  // An expired sign-in or an unfinished profile opens the welcome over whatever is on screen.
  const needsWelcome = useSession((session) => Boolean(session.profile && welcomeStep(session)));
  useEffect(() => {
    if (needsWelcome && !isWelcoming) navigation.navigate("Welcome");
  }, [needsWelcome, isWelcoming, navigation]);
  useWipeOnDeletion(navigation);

  return (
    <WindowInsetsContext value={insets}>
      {/* It measures itself within its parent, so only here at the root does it know where the keyboard is. */}
      <KeyboardAvoidingView behavior="padding" style={styles.shell}>
        <View style={[FLEX.share, { marginLeft: insets.left, marginRight: insets.right }]}>
          {banner && (
            <HStack role="status" style={[styles.banner, { paddingTop: insets.top + 6 }]}>
              <Icon name={banner.icon} size={16} tone="warning" />
              <Text variant="caption" weight="semibold" tone="warning" style={FLEX.shrink}>
                {banner.message}
              </Text>
            </HStack>
          )}
          <SafeAreaInsetsContext value={banner ? { ...insets, top: 0 } : insets}>
            <View style={styles.columns}>
              {isWide && !isWelcoming && <SideRail routes={state.routes} />}
              <View style={FLEX.share}>{children}</View>
            </View>
          </SafeAreaInsetsContext>
          <MessageHost />
          <OverlayHistory state={state} navigation={navigation} />
          {hasAccount && <DeferredLiveUpdates navigation={navigation} route={state.routes.at(-1)} />}
        </View>
      </KeyboardAvoidingView>
    </WindowInsetsContext>
  );
}

const useStyles = themedStyles((colors) => ({
  shell: { flex: 1, backgroundColor: colors.page },
  banner: {
    justifyContent: "center",
    paddingHorizontal: 12,
    paddingBottom: 6,
    backgroundColor: colors.warningGround,
  },
  columns: { flex: 1, flexDirection: "row" },
}));
