import { useMemo, useState } from "react";

import AdGrid from "#/components/ads/AdGrid";
import GoingPrice from "#/components/ads/GoingPrice";
import InboxBell from "#/components/inbox/InboxBell";
import LocationBanner from "#/components/places/LocationBanner";
import Button from "#/components/ui/Button";
import FloatingButton, { FLOATING_CLEARANCE } from "#/components/ui/FloatingButton";
import IconButton from "#/components/ui/IconButton";
import MenuSheet from "#/components/ui/MenuSheet";
import Screen from "#/components/ui/Screen";
import SearchField from "#/components/ui/SearchField";
import { FLEX, HStack } from "#/components/ui/Stacks";
import StateMessage from "#/components/ui/StateMessage";
import Text from "#/components/ui/Text";
import TopBar from "#/components/ui/TopBar";
import { useAdList, useAdSummary, useIsOfferedPublishing } from "#/hooks/useAds";
import { useLayout } from "#/hooks/useLayout";
import { useViewerPoint } from "#/hooks/useViewerPoint";
import { usePreferences } from "#/stores/preferences";
import { ADS } from "#/text/ads";

import { CategoryChips, SetFilterChips } from "./FilterChips";
import FilterSheet from "./FilterSheet";
import { filtersFrom, NO_FILTERS, paramsFor, SORTS } from "./marketFilters";

function SortSheet({ order, onChange, onClose }) {
  const rows = Object.entries(SORTS).map(([name, { per }]) => ({
    label: ADS.sort[name],
    about: per && ADS.sort.byWeightOnly,
    isSelected: name === order,
    onPress: () => onChange(name),
  }));
  return <MenuSheet title={ADS.sort.title} rows={rows} onClose={onClose} />;
}

function NoAds({ filters, order, onChange }) {
  const { per } = SORTS[order];
  if (!per && Object.values(filters).every((value) => value === undefined))
    return <StateMessage icon="storefront-outline" {...ADS.none} />;

  const { title, message, clear, everywhere } = ADS.noMatch;
  const action = {
    label: clear,
    onPress: () => onChange({ ...NO_FILTERS, q: null, order: per ? null : order }),
  };
  return (
    <StateMessage icon="search-outline" {...{ title, message, action }}>
      {filters.q && filters.province && (
        <Button
          kind="plain"
          label={everywhere}
          onPress={() => onChange({ province: null, district: null })}
        />
      )}
    </StateMessage>
  );
}

export default function AdListScreen({ navigation, route }) {
  const { column, isWide } = useLayout("wide");
  const asRows = usePreferences((preferences) => preferences.adLayout === "list");
  const showsPublish = useIsOfferedPublishing() && !isWide;
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  const { order, ...filters } = useMemo(() => filtersFrom(route.params), [route.params]);
  const change = (changes) => navigation.setParams(paramsFor(changes));
  const { sort, per } = SORTS[order];

  const wantsNearest = sort === "nearest";
  const viewer = useViewerPoint({ enabled: Boolean(sort) });
  // Until there is a point to measure from, the newest show under the banner that asks for one.
  const ordering = wantsNearest ? viewer.near && { sort, near: viewer.near } : { sort };
  const list = useAdList({ ...filters, per, ...ordering });
  const summary = useAdSummary({ ...filters, per });
  const totals = summary.isPlaceholderData ? undefined : summary.data;

  const header = (
    <>
      <CategoryChips
        filters={filters}
        homeProvince={viewer.homeProvince}
        onChange={change}
        onOpenSheet={() => setSheet("filters")}
      />
      <SetFilterChips filters={filters} per={per} onChange={change} />
      {wantsNearest && <LocationBanner />}
      {filters.q && totals?.perKg && (
        <GoingPrice perKg={totals.perKg} onCompare={per ? undefined : () => change({ order: "kilo-ucuz" })} />
      )}
      <HStack isSpread style={{ marginTop: -8 }}>
        <Text variant="small" tone="muted" role="status">
          {totals && ADS.count(totals)}
        </Text>
        <Button
          isSmall
          kind="plain"
          icon="swap-vertical"
          label={ADS.sort[order]}
          aria-label={ADS.sort.label(ADS.sort[order])}
          onPress={() => setSheet("sort")}
        />
      </HStack>
    </>
  );

  return (
    <Screen>
      <TopBar isTab size="wide" title={ADS.title}>
        <IconButton
          icon={asRows ? "grid-outline" : "list-outline"}
          label={asRows ? ADS.showAsGrid : ADS.showAsList}
          onPress={() => usePreferences.setState({ adLayout: asRows ? "grid" : "list" })}
        />
        <InboxBell />
      </TopBar>
      <HStack style={[column, { paddingBottom: 8 }]}>
        <SearchField
          label={ADS.search}
          value={filters.q}
          onChange={(q) => change({ q })}
          style={FLEX.share}
        />
        <IconButton
          kind="filled"
          icon="options-outline"
          label={ADS.filters.title}
          onPress={() => setSheet("filters")}
        />
      </HStack>
      <AdGrid
        list={list}
        asRows={asRows}
        // Whoever compares prices also weighs the way there.
        from={sort && viewer.point}
        header={header}
        empty={<NoAds filters={filters} order={order} onChange={change} />}
        resetKey={JSON.stringify([filters, order])}
        clearance={showsPublish ? FLOATING_CLEARANCE : 0}
        onRefresh={summary.refetch}
      />
      {showsPublish && <FloatingButton label={ADS.publish} to={["AdEditor"]} />}
      {sheet === "filters" && (
        <FilterSheet filters={filters} per={per} onApply={change} onClose={closeSheet} />
      )}
      {sheet === "sort" && (
        <SortSheet order={order} onChange={(name) => change({ order: name })} onClose={closeSheet} />
      )}
    </Screen>
  );
}
