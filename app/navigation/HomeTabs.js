import { RADIUS, TYPE_SCALE } from "@tarim-agi/rules/metrics";
import { Platform, useWindowDimensions, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import CountBadge from "#/components/ui/CountBadge";
import Icon from "#/components/ui/Icon";
import Text from "#/components/ui/Text";
import { useLayout } from "#/hooks/useLayout";
import { useToastClearance } from "#/hooks/useToastClearance";
import { useWaitingCount } from "#/hooks/useWaitingWork";
import { useIsKeyboardOpen } from "#/hooks/useWindowInsets";
import { COMMON } from "#/text/common";
import { TRUST_TITLES } from "#/text/trustTitles";
import { themedStyles, useFontScale } from "#/theme/ThemeProvider";

import { createTabs } from "./navigators";
import { TAB_ROUTES } from "./routes";
import { screenOf } from "./screenOf";
import TabLink from "./TabLink";

const Tabs = createTabs();

const SCREENS = TAB_ROUTES.map((route) => (
  <Tabs.Screen
    key={route.name}
    name={route.name}
    component={screenOf(route)}
    options={{ title: route.title }}
  />
));

/** Five labels must share a line, so they grow with other text only while the longest fits its fifth. */
function useLabelSize() {
  const fontSize = Math.min(TYPE_SCALE.caption[0] * useFontScale(), useWindowDimensions().width * 0.04);
  return { fontSize, lineHeight: fontSize * 1.25 };
}

function TabBar({ state, navigation, bottom }) {
  const labelSize = useLabelSize();
  const styles = useStyles();
  const waitingCount = useWaitingCount();
  return (
    <View
      role="navigation"
      aria-label={COMMON.mainMenu}
      onLayout={useToastClearance()}
      style={[styles.bar, { paddingBottom: bottom }]}
    >
      {TAB_ROUTES.map(({ name, title, tab }, index) => {
        const isActive = state.index === index;
        const tone = isActive ? "primary" : "muted";
        const waiting = name === "Account" ? waitingCount : 0;
        // The lists listen for this event to scroll to their top.
        const onReselect = () =>
          navigation.emit({ type: "tabPress", target: state.routes[index].key, canPreventDefault: true });
        return (
          <TabLink
            key={name}
            name={name}
            isActive={isActive}
            onReselect={onReselect}
            aria-label={waiting ? `${title}, ${TRUST_TITLES.waiting(waiting)}` : undefined}
            style={styles.tab}
          >
            <Icon
              name={isActive ? tab.activeIcon : tab.icon}
              size={24}
              tone={tone}
              style={isActive && styles.lifted}
            />
            <Text weight="semibold" tone={tone} allowFontScaling={false} style={labelSize}>
              {title}
            </Text>
            <View style={[styles.marker, isActive && styles.activeMarker]} />
            <CountBadge count={waiting} style={styles.waiting} />
          </TabLink>
        );
      })}
    </View>
  );
}

export default function HomeTabs() {
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useIsKeyboardOpen();

  return (
    // The bar keeps clear of the home indicator, so the screens above it need not.
    <SafeAreaInsetsContext value={isWide ? insets : { ...insets, bottom: 0 }}>
      <Tabs.Navigator
        backBehavior={Platform.OS === "web" ? "fullHistory" : "firstRoute"}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => !isWide && !isKeyboardOpen && <TabBar {...props} bottom={insets.bottom} />}
      >
        {SCREENS}
      </Tabs.Navigator>
    </SafeAreaInsetsContext>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    boxShadow: colors.liftedShadow,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: 10, paddingBottom: 6 },
  waiting: { top: 4, right: "14%" },
  lifted: { transform: [{ translateY: -2 }] },
  marker: { width: 20, height: 3, borderRadius: 2 },
  activeMarker: { backgroundColor: colors.primary },
}));
