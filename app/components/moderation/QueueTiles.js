import { formatDecimal } from "@tarim-agi/rules/numbers";

import { MODERATION } from "../../text/moderation";
import { themedStyles } from "../../theme/ThemeProvider";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import { Row } from "../ui/Stack";
import Text from "../ui/Text";

/** Chooses between `queues`, each `{ name, icon }`, and shows their `sizes` once those are known. */
export default function QueueTiles({ queues, sizes, value, onChange }) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={MODERATION.groups.waiting} style={styles.tiles}>
      {queues.map((queue) => {
        const isSelected = queue === value;
        const tone = isSelected ? "primary" : "muted";
        return (
          <Card
            key={queue.name}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(queue)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <Row wraps gap={6} style={styles.figure}>
              <Icon name={queue.icon} size={20} tone={tone} />
              <Text variant="title" tone={isSelected ? "primary" : "text"}>
                {sizes ? formatDecimal(sizes[queue.name]) : "–"}
              </Text>
            </Row>
            <Text variant="small" weight="semibold" tone={tone} isCentred>
              {MODERATION.lists[queue.name]}
            </Text>
          </Card>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { alignItems: "stretch" },
  tile: {
    flex: 1,
    gap: 0,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: "transparent",
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
  figure: { justifyContent: "center" },
}));
