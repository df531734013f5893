import { useQueueSizes } from "../../hooks/useModeration";
import { MODERATION } from "../../text/moderation";
import { TRUST_TITLES } from "../../text/trustTitles";
import ActionRow, { RowGroup } from "../ui/ActionRow";

/** A moderator's way in, with how much waits in all the queues. */
export default function ModerationRow() {
  const sizes = useQueueSizes().data;
  const waiting = sizes && Object.values(sizes).reduce((sum, size) => sum + size);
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
