import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { GAP, GUTTER, RADIUS, RAIL_WIDTH } from "@tarim-agi/rules/metrics";
import { isModerator } from "@tarim-agi/rules/permissions";
import { APP_NAME } from "@tarim-agi/rules/wording";
import { ScrollView } from "react-native";

import Button from "#/components/ui/Button";
import CountBadge from "#/components/ui/CountBadge";
import Icon from "#/components/ui/Icon";
import LeafDisc from "#/components/ui/LeafDisc";
import { FLEX, HStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import Touchable from "#/components/ui/Touchable";
import { useIsOfferedPublishing } from "#/hooks/useAds";
import { useCachedProfile } from "#/hooks/useProfile";
import { useWaitingCount } from "#/hooks/useWaitingWork";
import { useOwnProfile } from "#/stores/session";
import { ADS } from "#/text/ads";
import { COMMON } from "#/text/common";
import { TRUST_TITLES } from "#/text/trustTitles";
import { themedStyles } from "#/theme/ThemeProvider";

import { TAB_ROUTES } from "./routes";
import TabLink from "./TabLink";

/** The tab beneath the open screens. The market lies beneath any linked profile, but has no experts. */
function useActiveTab(routes) {
  const beneath = getFocusedRouteNameFromRoute(routes[0]) ?? TAB_ROUTES[0].name;
  const { name, params } = routes.at(-1);
  const profile = useCachedProfile(name === "BusinessPage" ? params.id : undefined);
  if (routes.some((route) => route.name === "Moderation")) return "Moderation";
  return beneath === TAB_ROUTES[0].name && profile?.type === "expert" ? "ServiceList" : beneath;
}

function ModerationLink({ isActive }) {
  const styles = useStyles();
  const waiting = useWaitingCount();
  if (!isModerator(useOwnProfile())) return null;
  const tone = isActive ? "primary" : "muted";
  return (
    <Touchable
      to={["Moderation"]}
      aria-current={isActive ? "page" : undefined}
      style={[styles.tab, isActive && styles.activeTab]}
    >
      <Icon name="shield-half-outline" tone={tone} />
      <Text weight="semibold" tone={tone}>
        {TRUST_TITLES.moderation}
      </Text>
      <CountBadge count={waiting} style={styles.waiting} />
    </Touchable>
  );
}

/** The tabs of a wide screen. Unlike the bar, it stays beside whatever is opened from them. */
export default function SideRail({ routes }) {
  const activeTab = useActiveTab(routes);
  const styles = useStyles();
  return (
    <ScrollView
      role="navigation"
      aria-label={COMMON.mainMenu}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={styles.content}
    >
      <HStack style={styles.brand}>
        <LeafDisc size={40} />
        <Text variant="heading" tone="primary" style={FLEX.shrink}>
          {APP_NAME}
        </Text>
      </HStack>
      {TAB_ROUTES.map(({ name, title, tab }) => {
        const isActive = name === activeTab;
        const tone = isActive ? "primary" : "muted";
        return (
          <TabLink
            key={name}
            name={name}
            isActive={isActive}
            style={[styles.tab, isActive && styles.activeTab]}
          >
            <Icon name={isActive ? tab.activeIcon : tab.icon} tone={tone} />
            <Text weight="semibold" tone={tone}>
              {title}
            </Text>
          </TabLink>
        );
      })}
      <ModerationLink isActive={activeTab === "Moderation"} />
      {useIsOfferedPublishing() && (
        <Button icon="add" label={ADS.publish} to={["AdEditor"]} style={styles.publish} />
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  rail: {
    width: RAIL_WIDTH,
    flexGrow: 0,
    flexShrink: 0,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  content: { padding: GUTTER, paddingTop: 24 },
  brand: { marginBottom: 24 },
  tab: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingHorizontal: 14,
    borderRadius: RADIUS.card,
  },
  waiting: { top: 2, left: 26, right: "auto" },
  activeTab: { backgroundColor: colors.tint },
  publish: { marginTop: 20 },
}));
