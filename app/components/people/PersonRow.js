import { distanceKm } from "@tarim-agi/rules/distance";
import { StyleSheet } from "react-native";

import Avatar from "./Avatar";
import VerifiedTag from "./VerifiedTag";
import { TYPE_NAMES } from "../../text/people";
import { PLACES } from "../../text/places";
import { GAP, RADIUS } from "../../theme/metrics";
import PlaceLine from "../places/PlaceLine";
import Panel from "../ui/Panel";
import { FLEX, HStack, VStack } from "../ui/Stacks";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** A person's photo, name and badge or type, above `children`. With `from`, a point, it tells how far away they are. */
export function PersonSummary({ person, from, children }) {
  return (
    <HStack gap={GAP}>
      <Avatar person={person} />
      <VStack gap={3} fills>
        <HStack wraps style={styles.nameLine}>
          <Text weight="semibold" style={styles.name}>
            {person.displayName}
          </Text>
          {from && (
            <Text variant="small" weight="bold" tone="primary">
              {PLACES.distance(distanceKm(from, person))}
            </Text>
          )}
        </HStack>
        <HStack wraps gap={6} style={styles.standing}>
          <VerifiedTag person={person} />
          <Text variant="caption" tone="muted" style={FLEX.shrink}>
            {person.verifiedProfession ?? TYPE_NAMES[person.type]}
          </Text>
        </HStack>
        {children}
      </VStack>
    </HStack>
  );
}

/** A card that opens a person's page. `end` is a button beside it. */
export default function PersonRow({ person, from, end }) {
  return (
    <Panel style={styles.card}>
      <Touchable to={["BusinessPage", { id: person.id }]} style={styles.person}>
        <PersonSummary person={person} from={from}>
          <PlaceLine place={person} />
        </PersonSummary>
      </Touchable>
      {end && <HStack style={styles.end}>{end}</HStack>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  nameLine: { alignItems: "baseline", rowGap: 0 },
  name: { flex: 1, minWidth: 130 },
  standing: { rowGap: 2 },
  // Not flush, which would clip the ring around the focused link.
  card: { padding: 0, gap: 0, flexGrow: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  person: { flex: 1, minWidth: 220, padding: GAP, borderRadius: RADIUS.card },
  end: { marginLeft: "auto", padding: GAP },
});
