import Button from "#/components/ui/Button";
import { useOwnProfile } from "#/stores/session";
import { MODERATION } from "#/text/moderation";

import DecisionButton from "./DecisionButton";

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
