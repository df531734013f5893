import { RADIUS } from "@tarim-agi/rules/metrics";
import { StyleSheet } from "react-native";

import PersonSummary from "#/components/people/PersonSummary";
import { HStack } from "#/components/ui/Stacks";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";
import Touchable from "#/components/ui/Touchable";
import { MODERATION, nameOf } from "#/text/moderation";

/** Whom a case is about, as a link to their page. An account that was never set up has none. */
export default function Party({ party, children }) {
  if (!party?.type) return <Text weight="semibold">{nameOf(party)}</Text>;
  return (
    <Touchable to={["BusinessPage", { id: party.id }]} style={styles.link}>
      <PersonSummary person={party}>
        {children}
        <HStack wraps gap={6}>
          <Text variant="caption" tone="muted">
            {MODERATION.party.joined(party.createdAt)}
          </Text>
          {party.suspendedAt && <Tag tone="danger" label={MODERATION.party.suspended} />}
        </HStack>
      </PersonSummary>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { borderRadius: RADIUS.card } });
