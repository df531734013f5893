import { formatCount } from "@tarim-agi/rules/numbers";

import Icon from "#/components/ui/Icon";
import Panel from "#/components/ui/Panel";
import { HStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { MODERATION } from "#/text/moderation";
import { themedStyles } from "#/theme/ThemeProvider";

/** Chooses between `queues`, each `{ name, icon }`, and shows their `sizes` once those are known. */
export default function QueueTiles({ queues, sizes, value, onChange }) {
  const styles = useStyles();
  return (
    <HStack wraps role="radiogroup" aria-label={MODERATION.groups.waiting} style={styles.tiles}>
      {queues.map((queue) => {
        const isSelected = queue === value;
        const tone = isSelected ? "primary" : "muted";
        return (
          <Panel
            key={queue.name}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(queue)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <HStack wraps gap={6} style={styles.figure}>
              <Icon name={queue.icon} size={20} tone={tone} />
              <Text variant="title" tone={isSelected ? "primary" : "text"}>
                {sizes ? formatCount(sizes[queue.name]) : "–"}
              </Text>
            </HStack>
            <Text variant="small" weight="semibold" tone={tone} isCentred>
              {MODERATION.lists[queue.name]}
            </Text>
          </Panel>
        );
      })}
    </HStack>
  );
}

const useStyles = themedStyles((colors, { isCramped }) => ({
  tiles: { alignItems: "stretch" },
  tile: {
    flexGrow: 1,
    flexBasis: isCramped ? "auto" : 0,
    gap: 0,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: "transparent",
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
  figure: { justifyContent: "center" },
}));
