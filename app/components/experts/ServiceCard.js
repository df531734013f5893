import { memo } from "react";
import { StyleSheet } from "react-native";

import PersonSummary from "#/components/people/PersonSummary";
import PlaceLine from "#/components/places/PlaceLine";
import Panel from "#/components/ui/Panel";
import { FLEX, HStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";

/** A service under its expert, as the directory lists it. With `from`, a point, it tells how far away they are. */
function ServiceCard({ service: { id, title, priceNote, owner }, from }) {
  return (
    <Panel to={["ServiceDetail", { id }]} style={styles.card}>
      <PersonSummary person={owner} from={from} />
      <Text weight="semibold" style={styles.title}>
        {title}
      </Text>
      <HStack wraps isSpread style={styles.foot}>
        <PlaceLine place={owner} />
        {priceNote && (
          <Text variant="caption" tone="muted" style={FLEX.shrink}>
            {priceNote}
          </Text>
        )}
      </HStack>
    </Panel>
  );
}

export default memo(ServiceCard);

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 6 },
  title: { flexGrow: 1, marginTop: 4 },
  foot: { rowGap: 2 },
});
