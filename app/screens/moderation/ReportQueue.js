import { GAP } from "@tarim-agi/rules/metrics";
import { useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import DecisionButton from "#/components/moderation/DecisionButton";
import QueueFilters from "#/components/moderation/QueueFilters";
import QueueRow, { QueueHeadings } from "#/components/moderation/QueueRow";
import ReportedItemCard from "#/components/moderation/ReportedItemCard";
import SelectBox from "#/components/moderation/SelectBox";
import Button from "#/components/ui/Button";
import CheckField from "#/components/ui/CheckField";
import IconButton from "#/components/ui/IconButton";
import PagedList from "#/components/ui/PagedList";
import { Footer } from "#/components/ui/Screen";
import { HStack, VStack } from "#/components/ui/Stacks";
import StateMessage from "#/components/ui/StateMessage";
import Text from "#/components/ui/Text";
import { HAS_SHORTCUTS } from "#/device/shortcuts";
import { useLayout } from "#/hooks/useLayout";
import { useModerationList } from "#/hooks/useModeration";
import { useShortcuts } from "#/hooks/useShortcuts";
import { MODERATION, titleOf } from "#/text/moderation";

import { useQueueSelection } from "./useQueueSelection";

const WORDS = MODERATION.reports;
const TABLE_FROM = 860;
const SHORTCUTS = { hide: "g", dismiss: "r", correct: "d", suspend: "a" };

function SelectionBar({ ids, shortcuts, onClear }) {
  return (
    <Footer size="wide">
      <HStack wraps isSpread>
        <HStack gap={0}>
          <IconButton kind="bare" tone="muted" icon="close" label={WORDS.unselect} onPress={onClear} />
          <Text weight="semibold" role="status">
            {WORDS.selected(ids.length)}
          </Text>
        </HStack>
        <HStack wraps style={styles.decisions}>
          <DecisionButton
            decision="dismissAll"
            subject={{ ids }}
            shortcut={shortcuts.dismiss}
            style={styles.decision}
          />
          <DecisionButton
            decision="upholdAll"
            subject={{ ids }}
            shortcut={shortcuts.hide}
            style={styles.decision}
          />
        </HStack>
      </HStack>
    </Footer>
  );
}

/** The reported items: cards, or where there is room a table beside the open item. */
export default function ReportQueue({ switcher, onRefresh }) {
  const { column, contentWidth, fontScale, gutter } = useLayout("wide");
  const isTable = contentWidth >= TABLE_FROM * fontScale;
  const [filters, setFilters] = useState({});
  const query = { ...filters, owner: filters.owner?.id };
  const list = useModerationList("reports", query);
  const items = list.items ?? [];
  const selection = useQueueSelection(items);
  const openItem = items[selection.openIndex];
  const isSelecting = selection.ids.length > 0;
  const rows = useRef(new Map());

  function filter(chosen) {
    setFilters(chosen);
    selection.reset();
  }
  const showOwner = filters.owner ? undefined : (owner) => filter({ owner });

  function move(step) {
    const { id } = items[selection.openIndex + step] ?? openItem;
    selection.open(id);
    rows.current.get(id)?.focus();
  }
  useShortcuts(
    { arrowdown: () => move(1), arrowup: () => move(-1), x: () => selection.toggle(openItem.id) },
    isTable && Boolean(openItem),
  );

  function renderItem(item) {
    const { id } = item;
    const checkbox = (
      <SelectBox
        label={WORDS.select(titleOf(item))}
        isSelected={selection.ids.includes(id)}
        onPress={() => selection.toggle(id)}
        style={!isTable && styles.cardCheckbox}
      />
    );
    if (!isTable) return <ReportedItemCard item={item} checkbox={checkbox} onShowOwner={showOwner} />;
    function ref(row) {
      rows.current.set(id, row);
      return () => rows.current.delete(id);
    }
    return (
      <QueueRow
        ref={ref}
        item={item}
        checkbox={checkbox}
        isOpen={item === openItem}
        onOpen={() => selection.open(id)}
      />
    );
  }

  const header = (
    <>
      {switcher}
      <QueueFilters value={filters} onChange={filter} />
      {items.length > 1 && (
        <HStack>
          <CheckField
            label={WORDS.selectAll(selection.selectableCount)}
            value={selection.isAll}
            onChange={selection.selectAll}
            style={styles.selectAll}
          />
          <Text variant="small" tone="muted">
            {WORDS.shown(list.data.pages[0].count)}
          </Text>
        </HStack>
      )}
      {isTable && openItem && <QueueHeadings />}
    </>
  );
  const empty = Object.values(filters).some(Boolean) ? (
    <StateMessage icon="funnel-outline" {...WORDS.noMatch}>
      <Button kind="soft" label={WORDS.filters.clear} onPress={() => filter({})} />
    </StateMessage>
  ) : (
    <StateMessage icon="flag-outline" {...MODERATION.empty.reports} />
  );

  return (
    <>
      <View style={[column, styles.columns]}>
        <View style={styles.list}>
          <PagedList
            list={list}
            size="wide"
            resetKey={JSON.stringify(query)}
            {...{ header, renderItem, empty, onRefresh }}
          />
        </View>
        {isTable && openItem && (
          <ScrollView key={openItem.id} tabIndex={0} keyboardShouldPersistTaps="handled" style={styles.pane}>
            <VStack style={{ paddingVertical: GAP, paddingLeft: 4, paddingRight: gutter }}>
              {HAS_SHORTCUTS && (
                <Text variant="caption" tone="muted">
                  {WORDS.keys}
                </Text>
              )}
              {/* While some are selected, the keys decide on those. */}
              <ReportedItemCard
                item={openItem}
                shortcuts={isSelecting ? {} : SHORTCUTS}
                onShowOwner={showOwner}
              />
            </VStack>
          </ScrollView>
        )}
      </View>
      {isSelecting && (
        <SelectionBar
          ids={selection.ids}
          shortcuts={isTable ? SHORTCUTS : {}}
          onClear={() => selection.selectAll(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row", paddingHorizontal: 0 },
  list: { flex: 3 },
  pane: { flexGrow: 2, flexBasis: 0 },
  decisions: { flexGrow: 1, flexShrink: 1, maxWidth: 420 },
  decision: { flexGrow: 1 },
  selectAll: { flex: 1, paddingLeft: 10 },
  cardCheckbox: { margin: -8, marginRight: -4 },
});
