import { timeAgo } from "@tarim-agi/rules/dates";
import { GAP, RADIUS, TOUCH_TARGET } from "@tarim-agi/rules/metrics";

import Panel from "#/components/ui/Panel";
import { HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import Touchable from "#/components/ui/Touchable";
import { CONTENT_KINDS } from "#/text/contentKinds";
import { MODERATION, nameOf, titleOf } from "#/text/moderation";
import { themedStyles } from "#/theme/ThemeProvider";

const WORDS = MODERATION.reports;

export function QueueHeadings() {
  const styles = useStyles();
  return (
    <HStack aria-hidden gap={GAP} style={styles.headings}>
      {Object.entries(WORDS.columns).map(([column, label]) => (
        <Text key={column} variant="caption" weight="semibold" tone="muted" style={styles[column]}>
          {label}
        </Text>
      ))}
    </HStack>
  );
}

function Cell({ value, detail, weight, style }) {
  return (
    <VStack gap={0} style={style}>
      <Text variant="small" weight={weight} numberOfLines={1}>
        {value}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {detail}
      </Text>
    </VStack>
  );
}

/** A reported item as a row of the table. `ref` is that of the part which opens it. */
export default function QueueRow({ item, checkbox, isOpen, onOpen, ref }) {
  const styles = useStyles();
  return (
    <Panel isFlush style={[styles.row, isOpen && styles.open]}>
      {checkbox}
      <Touchable ref={ref} aria-current={isOpen} onPress={onOpen} style={styles.cells}>
        <Cell
          weight="semibold"
          value={titleOf(item)}
          detail={`${CONTENT_KINDS[item.targetType].name} · ${nameOf(item.owner)}`}
          style={styles.item}
        />
        <Cell value={item.reason} detail={WORDS.count(item.reportCount)} style={styles.reason} />
        <Text variant="caption" tone="muted" style={styles.waiting}>
          {timeAgo(item.createdAt)}
        </Text>
      </Touchable>
    </Panel>
  );
}

const BORDER = 2;

const useStyles = themedStyles((colors) => ({
  headings: { paddingLeft: TOUCH_TARGET + BORDER + 4, paddingRight: GAP + BORDER },
  row: {
    flexDirection: "row",
    alignItems: "center",
    overflow: "visible",
    marginBottom: -6,
    borderWidth: BORDER,
    borderColor: "transparent",
  },
  open: { borderColor: colors.primary, backgroundColor: colors.tint },
  cells: {
    flex: 1,
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingLeft: 4,
    paddingRight: GAP,
    borderRadius: RADIUS.card,
  },
  item: { flex: 6 },
  reason: { flex: 5 },
  waiting: { flex: 2 },
}));
