import ActionRow, { RowGroup } from "#/components/ui/ActionRow";
import { useWaitingCount } from "#/hooks/useWaitingWork";
import { MODERATION } from "#/text/moderation";
import { TRUST_TITLES } from "#/text/trustTitles";

/** A moderator's way in, with how much waits for a decision. */
export default function ModerationRow() {
  const waiting = useWaitingCount();
  return (
    <RowGroup>
      <ActionRow
        icon="shield-half-outline"
        tone={waiting ? "warning" : "primary"}
        label={TRUST_TITLES.moderation}
        value={waiting ? MODERATION.waiting(waiting) : undefined}
        to={["Moderation"]}
      />
    </RowGroup>
  );
}
