import Button from "#/components/ui/Button";
import { HStack } from "#/components/ui/Stacks";
import { useOwnProfile } from "#/stores/session";
import { MODERATION } from "#/text/moderation";

import DecisionButton from "./DecisionButton";

export function HistoryButton({ party }) {
  const account = { targetType: "profile", targetId: party.id };
  return (
    <Button
      isSmall
      kind="plain"
      icon="time-outline"
      label={MODERATION.party.history}
      to={["ModeratedItem", account]}
    />
  );
}

export function SuspensionButton({ party, ...button }) {
  const [decision, icon] = party.suspendedAt
    ? ["lift", "play-circle-outline"]
    : ["suspend", "pause-circle-outline"];
  if (useOwnProfile().id === party.id) return null;
  return (
    <DecisionButton key={decision} decision={decision} subject={party} kind="plain" icon={icon} {...button} />
  );
}

/** An account's history and suspension, after any further `children`. Nothing for an erased one. */
export default function PartyButtons({ party, shortcut, children }) {
  if (!party?.type) return null;
  return (
    <HStack wraps style={{ columnGap: 16, rowGap: 0 }}>
      {children}
      <HistoryButton party={party} />
      <SuspensionButton party={party} shortcut={shortcut} />
    </HStack>
  );
}
