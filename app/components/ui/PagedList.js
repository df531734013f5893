import { useScrollToTop } from "@react-navigation/native";
import { GAP } from "@tarim-agi/rules/metrics";
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from "react";
import { ActivityIndicator, FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLayout } from "#/hooks/useLayout";
import { useTapPause } from "#/hooks/useTapPause";
import { relocateViewer } from "#/stores/viewerLocation";
import { COMMON } from "#/text/common";
import { useColors } from "#/theme/ThemeProvider";

import Notice from "./Notice";
import PullToRefresh from "./PullToRefresh";
import QueryState, { dataOf } from "./QueryState";
import { FLEX } from "./Stacks";

// A row is seen when it is whole on screen, or fills this much of it.
const SEEN = { viewAreaCoveragePercentThreshold: 30 };

const inRows = (items, columns) =>
  Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
    items.slice(row * columns, (row + 1) * columns),
  );

/** Rows of items. Those from the first that `startsSection` on begin a row of their own. */
function toRows(items, columns, startsSection) {
  const start = startsSection ? items.findIndex(startsSection) : -1;
  if (start < 0) return { rows: inRows(items, columns) };
  const before = inRows(items.slice(0, start), columns);
  return { rows: [...before, ...inRows(items.slice(start), columns)], dividedRow: before.length };
}

/**
 * An endless list of `usePagedList` with all its states. `header` scrolls with it, and `banner`
 * spans the full width above that. A change of `resetKey` returns to the top; `clearance` keeps
 * the end clear of a floating button. `onSeen`, which must not change, gets the items that come into
 * view. `divider` is `{ element, isBefore(item) }`, for a list of two sections. `ref` is the `FlatList`'s.
 */
export default function PagedList({
  list,
  renderItem,
  columns = 1,
  size,
  banner,
  header,
  empty,
  skeleton,
  divider,
  resetKey,
  clearance = 0,
  onRefresh,
  onSeen,
  ref,
}) {
  const { column } = useLayout(size);
  const { bottom } = useSafeAreaInsets();
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const scroller = useRef(null);
  // The last search's results, while this one's are on their way. Its "nothing found" is not kept.
  const isOld = list.isPlaceholderData;
  const items = dataOf(list) && !(isOld && list.items.length === 0) ? list.items : undefined;
  const isTapPaused = useTapPause(items && !isOld ? items.map(({ id }) => id) : [], resetKey);
  const { rows, dividedRow } = useMemo(
    () => toRows(items ?? [], columns, divider?.isBefore),
    [items, columns, divider],
  );

  const reportSeen = useMemo(
    () => onSeen && (({ changed }) => onSeen(changed.flatMap((row) => (row.isViewable ? row.item : [])))),
    [onSeen],
  );

  useImperativeHandle(ref, () => scroller.current, []);
  useScrollToTop(scroller);
  useEffect(() => {
    scroller.current.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  async function refresh() {
    if (list.isPaused) return;
    setIsRefreshing(true);
    relocateViewer();
    await Promise.all([list.refresh(), onRefresh?.()]);
    setIsRefreshing(false);
  }

  function fetchFurther() {
    if (list.hasNextPage && !list.isFetchingNextPage && !list.isFetchNextPageError && !isOld)
      list.fetchNextPage();
  }

  // Being offline has its own banner.
  const hasFailed = Boolean(items) && list.isError && !list.isFetching && list.error.code !== "offline";
  const failure = (message, retry) => (
    <Notice tone="warning" message={message} actions={[{ label: COMMON.retry, onPress: () => retry() }]} />
  );

  return (
    <FlatList
      ref={scroller}
      data={rows}
      keyExtractor={([first]) => String(first.id)}
      renderItem={({ item: row, index: rowIndex }) => (
        <View aria-busy={isOld} style={[column, isOld && styles.old, isTapPaused && styles.paused]}>
          {rowIndex === dividedRow && divider.element}
          <View style={styles.row}>
            {Array.from({ length: columns }, (_, index) => (
              <View key={row[index]?.id ?? index} style={FLEX.share}>
                {row[index] && renderItem(row[index])}
              </View>
            ))}
          </View>
        </View>
      )}
      ListHeaderComponent={
        <>
          {banner}
          <View style={[column, styles.header]}>
            {header}
            {hasFailed && !list.isFetchNextPageError && failure(COMMON.failure.stale, list.refresh)}
          </View>
          {items && isOld && (
            <View style={styles.overRows}>
              <Notice
                tone="muted"
                icon="hourglass-outline"
                message={COMMON.searching}
                style={styles.loading}
              />
            </View>
          )}
        </>
      }
      ListHeaderComponentStyle={styles.above}
      ListEmptyComponent={
        <View style={[column, styles.empty, isTapPaused && styles.paused]}>
          {items ? empty : <QueryState query={list} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={
        // Beneath a skeleton it would only be pushed away, which counts as the page shifting.
        items && (
          <View style={[column, styles.footer, { paddingBottom: bottom + clearance + GAP }]}>
            {list.isFetchingNextPage && (
              <ActivityIndicator color={colors.primary} aria-label={COMMON.loading} />
            )}
            {hasFailed && list.isFetchNextPageError && failure(list.error.message, list.fetchNextPage)}
          </View>
        )
      }
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
      viewabilityConfig={SEEN}
      onViewableItemsChanged={reportSeen}
      onEndReached={fetchFurther}
      onEndReachedThreshold={1.5}
      initialNumToRender={columns > 1 ? 3 : 6}
      maxToRenderPerBatch={columns > 1 ? 2 : 10}
      windowSize={9}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 8 },
  row: { flexDirection: "row", gap: GAP, paddingTop: 4, paddingBottom: GAP - 4 },
  above: { zIndex: 1 },
  overRows: { position: "absolute", top: "100%", left: 0, right: 0, alignItems: "center" },
  loading: { width: 240, marginTop: 24 },
  old: { opacity: 0.35 },
  paused: { pointerEvents: "none" },
  empty: { paddingTop: 4 },
  footer: { paddingTop: 4 },
});
