import { StyleSheet } from "react-native";

import DecisionButton from "./DecisionButton";
import { useOwnProfile } from "../../stores/session";
import { MODERATION, nameOf } from "../../text/moderation";
import { RADIUS } from "../../theme/metrics";
import { PersonSummary } from "../people/PersonRow";
import Button from "../ui/Button";
import { HStack } from "../ui/Stacks";
import Tag from "../ui/Tag";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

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

export function HistoryButton({ party }) {
  return (
    <Button
      isSmall
      kind="plain"
      icon="time-outline"
      label={MODERATION.party.history}
      to={["Moderation", { bolum: "gunluk", kisi: party.id }]}
    />
  );
}

export function SuspensionButton({ party, ...button }) {
  const decision = party.suspendedAt ? "lift" : "suspend";
  if (useOwnProfile().id === party.id) return null;
  return <DecisionButton key={decision} decision={decision} subject={party} {...button} />;
}

const styles = StyleSheet.create({ link: { borderRadius: RADIUS.card } });
