import { GAP, RADIUS } from "@tarim-agi/rules/metrics";
import { TABS } from "@tarim-agi/rules/wording";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import ClusterSheet from "#/components/explore/ClusterSheet";
import PeopleMap from "#/components/explore/PeopleMap";
import PersonSheet from "#/components/explore/PersonSheet";
import InboxBell from "#/components/inbox/InboxBell";
import { cornersAround, COUNTRY } from "#/components/map/viewport";
import LocationBanner from "#/components/places/LocationBanner";
import BarButton from "#/components/ui/BarButton";
import Screen from "#/components/ui/Screen";
import SearchField from "#/components/ui/SearchField";
import { FLEX, VStack } from "#/components/ui/Stacks";
import TopBar from "#/components/ui/TopBar";
import { useLayout } from "#/hooks/useLayout";
import { useViewerPoint } from "#/hooks/useViewerPoint";
import { EXPLORE } from "#/text/explore";

import ExploreChips from "./ExploreChips";
import { choicesFrom, paramsFor } from "./exploreChoices";
import NearbyList from "./NearbyList";

const REGION_KM = 150;

/** What the map opens on: the circle of "near me", all of the country for a search, else the viewer's region. */
function areaToShow(point, radius, q) {
  if (!point || (q && !radius)) return [...COUNTRY];
  return cornersAround(point, radius ?? REGION_KM);
}

export default function ExploreScreen({ navigation, route }) {
  const { column, gutter, isWide } = useLayout("wide");
  const viewer = useViewerPoint();
  const [cluster, setCluster] = useState(null);
  const [person, setPerson] = useState(null);

  const choices = choicesFrom(route.params);
  const { q, type, radius, asList } = choices;
  const change = (changes) => navigation.setParams(paramsFor({ ...choices, ...changes }));

  // Until there is a point to measure from, everyone shows under the banner that asks for one.
  const circle = radius && viewer.point ? { ...viewer.point, km: radius } : null;
  const filters = { q, type, ...(circle && { near: viewer.near, radius }) };
  const area = useMemo(() => areaToShow(viewer.point, radius, q), [viewer.point, radius, q]);

  const list = (
    <NearbyList
      filters={filters}
      viewer={viewer}
      explainsDistances={!radius}
      onClear={() => change({ q: null, type: null, radius: null })}
    />
  );

  return (
    <Screen>
      <TopBar isTab size="wide" title={TABS.explore.title}>
        {!isWide && (
          <BarButton
            icon={asList ? "map-outline" : "list-outline"}
            label={asList ? EXPLORE.showMap : EXPLORE.showList}
            onPress={() => change({ asList: !asList })}
            style={styles.toggle}
          />
        )}
        <InboxBell />
      </TopBar>
      <VStack gap={8} style={[column, styles.controls]}>
        <SearchField label={EXPLORE.search} value={q} onChange={(text) => change({ q: text })} />
        <ExploreChips type={type} radius={radius} onChange={change} />
        {radius && <LocationBanner />}
      </VStack>
      {asList && !isWide ? (
        list
      ) : (
        <View style={[column, styles.panes]}>
          {isWide && <View style={[styles.sideList, { marginLeft: -gutter }]}>{list}</View>}
          <View style={[FLEX.share, { paddingBottom: isWide ? 24 : GAP }]}>
            <PeopleMap
              filters={filters}
              area={area}
              circle={circle}
              onPerson={setPerson}
              onCluster={setCluster}
            />
          </View>
        </View>
      )}
      {cluster && (
        <ClusterSheet
          cluster={cluster}
          filters={filters}
          from={viewer.point}
          onClose={() => setCluster(null)}
        />
      )}
      {person && <PersonSheet person={person} from={viewer.point} onClose={() => setPerson(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toggle: { paddingHorizontal: 16, borderRadius: RADIUS.round },
  controls: { paddingBottom: 8 },
  panes: { flex: 1, flexDirection: "row" },
  sideList: { width: "40%", minWidth: 360 },
});
