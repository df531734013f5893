import { categoryOf } from "@tarim-agi/rules/categories";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import AdGrid from "#/components/ads/AdGrid";
import GoingPrice from "#/components/ads/GoingPrice";
import InboxBell from "#/components/inbox/InboxBell";
import LocationBanner, { restoreLocationBanner } from "#/components/places/LocationBanner";
import SaveSearchButton from "#/components/savedSearches/SaveSearchButton";
import BarButton from "#/components/ui/BarButton";
import Button from "#/components/ui/Button";
import FloatingButton, { FLOATING_CLEARANCE } from "#/components/ui/FloatingButton";
import IconButton from "#/components/ui/IconButton";
import Screen from "#/components/ui/Screen";
import { FLEX, HStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import TopBar from "#/components/ui/TopBar";
import { useAdList, useAdSummary, useIsOfferedPublishing } from "#/hooks/useAds";
import { useLayout } from "#/hooks/useLayout";
import { useViewerPoint } from "#/hooks/useViewerPoint";
import { usePreferences } from "#/stores/preferences";
import { ADS } from "#/text/ads";
import { MARKET } from "#/text/market";
import { PRICES } from "#/text/prices";

import CategoryTiles from "./CategoryTiles";
import FilterChips from "./FilterChips";
import FilterSheet from "./FilterSheet";
import { centreOf, filtersFrom, hasFilters, isPerKg, paramsFor, toOrdering, toQuery } from "./marketFilters";
import MarketSearch from "./MarketSearch";
import NoAds from "./NoAds";
import SortSheet, { sortName } from "./SortSheet";

const needsViewerPoint = (filters) =>
  !centreOf(filters) && (filters.order === "yakin" || Boolean(filters.radius));

export default function AdListScreen({ navigation, route }) {
  const { isWide, fontScale } = useLayout();
  const asRows = usePreferences((preferences) => preferences.adLayout === "list");
  const showsPublish = useIsOfferedPublishing() && !isWide;
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  const filters = useMemo(() => filtersFrom(route.params), [route.params]);
  function change(changes) {
    if (!needsViewerPoint(filters) && needsViewerPoint({ ...filters, ...changes })) restoreLocationBanner();
    navigation.setParams(paramsFor(changes));
  }

  // Whoever compares prices also weighs the way there.
  const showsDistance = filters.order !== "yeni" || Boolean(filters.radius);
  const viewer = useViewerPoint({ enabled: showsDistance });
  const centre = useMemo(() => centreOf(filters), [filters]);
  const origin = centre ?? viewer.point;

  const query = toQuery(filters, viewer.point);
  const listQuery = { ...query, ...toOrdering(filters.order, origin) };
  const list = useAdList(listQuery);
  const summary = useAdSummary(query);
  const totals = summary.isPlaceholderData ? undefined : summary.data;
  const perKg = isPerKg(filters, summary.data);
  const order = sortName(filters.order, perKg);
  const isBrowsing = !filters.q && !hasFilters({ ...filters, category: null });
  // A radius that still waits for its centre would be saved as no radius.
  const canSave = (Boolean(filters.q) || hasFilters(filters)) && query.radius === filters.radius;
  const search = { query: listQuery, onReworded: (q) => change({ q }) };
  const isEmpty = list.items?.length === 0;

  const header = (
    <View>
      {isBrowsing ? (
        <CategoryTiles value={filters.category} onChange={(category) => change({ category })} />
      ) : (
        <FilterChips
          filters={filters}
          understood={summary.data?.understood}
          isPerKg={perKg}
          homeProvince={viewer.homeProvince}
          onChange={change}
        />
      )}
      {needsViewerPoint(filters) && <LocationBanner />}
      {totals?.perKg && <GoingPrice perKg={totals.perKg} />}
      <HStack wraps={fontScale > 1} style={styles.totals}>
        <Text variant="small" tone="muted" role="status" style={FLEX.share}>
          {totals && MARKET.count(totals, isBrowsing && categoryOf(filters.category)?.name)}
        </Text>
        {canSave && !isEmpty && <SaveSearchButton isSmall kind="plain" isBrief={!isWide} {...search} />}
        <Button
          isSmall
          kind="plain"
          icon="swap-vertical"
          label={order}
          aria-label={MARKET.sort.label(order)}
          onPress={() => setSheet("sort")}
        />
      </HStack>
    </View>
  );

  return (
    <Screen>
      <TopBar isTab size="wide" title={ADS.title} style={!isWide && styles.slimBar}>
        <BarButton kind="plain" icon="stats-chart-outline" label={PRICES.title} to={["GoingPrices"]} />
        <InboxBell />
      </TopBar>
      <MarketSearch
        query={query}
        isUnmatched={isEmpty}
        onSearch={(q) => change({ q, exact: null })}
        action={
          <IconButton
            kind="filled"
            icon="options-outline"
            label={MARKET.filters.title}
            onPress={() => setSheet("filters")}
          />
        }
      >
        <AdGrid
          list={list}
          asRows={asRows}
          from={showsDistance ? origin : undefined}
          header={header}
          empty={
            <NoAds filters={filters} wider={totals?.wider} isPerKg={perKg} onChange={change}>
              {canSave && <SaveSearchButton kind="soft" {...search} />}
            </NoAds>
          }
          resetKey={JSON.stringify(filters)}
          clearance={showsPublish ? FLOATING_CLEARANCE : 0}
          onRefresh={summary.refetch}
        />
        {showsPublish && !(isEmpty && canSave) && <FloatingButton label={ADS.publish} to={["AdEditor"]} />}
      </MarketSearch>
      {sheet === "filters" && <FilterSheet filters={filters} onApply={change} onClose={closeSheet} />}
      {sheet === "sort" && (
        <SortSheet filters={filters} isPerKg={perKg} asRows={asRows} onChange={change} onClose={closeSheet} />
      )}
    </Screen>
  );
}

// Every pixel above the first card counts: it starts in the top 40% of a small phone, whatever is chosen.
const styles = StyleSheet.create({
  slimBar: { minHeight: 0, paddingBottom: 6 },
  totals: { marginTop: -2, marginBottom: -6 },
});
