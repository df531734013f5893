import ActionRow, { RowGroup } from "#/components/ui/ActionRow";
import { useQueueSizes } from "#/hooks/useModeration";
import { MODERATION } from "#/text/moderation";
import { TRUST_TITLES } from "#/text/trustTitles";

/** A moderator's way in, with how much waits for a decision. Other deletions run by themselves. */
export default function ModerationRow() {
  const sizes = useQueueSizes().data;
  const waiting = sizes && sizes.verificationRequests + sizes.reports + sizes.earlyDeletions;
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
