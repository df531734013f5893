import { GAP, RADIUS } from "@tarim-agi/rules/metrics";
import { StyleSheet } from "react-native";

import PlaceLine from "#/components/places/PlaceLine";
import Panel from "#/components/ui/Panel";
import { HStack } from "#/components/ui/Stacks";

import PersonLink from "./PersonLink";
import PersonSummary from "./PersonSummary";

/** A card that opens a person's page. `end` is a button beside it. */
export default function PersonRow({ person, from, end }) {
  return (
    <Panel style={styles.card}>
      <PersonLink person={person} style={styles.person}>
        <PersonSummary person={person} from={from}>
          <PlaceLine place={person} />
        </PersonSummary>
      </PersonLink>
      {end && <HStack style={styles.end}>{end}</HStack>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // Not flush, which would clip the ring around the focused link.
  card: { padding: 0, gap: 0, flexGrow: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  person: { flex: 1, minWidth: 220, padding: GAP, borderRadius: RADIUS.card },
  end: { marginLeft: "auto", padding: GAP },
});
