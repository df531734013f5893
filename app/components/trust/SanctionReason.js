import Text from "#/components/ui/Text";
import { useSanctionReason } from "#/hooks/useSanctionReason";

/** Tells its author why a moderator hid a forum post. */
export default function SanctionReason({ post }) {
  const reason = useSanctionReason(post)("moderator");
  return reason ? (
    <Text variant="small" tone="warning">
      {reason}
    </Text>
  ) : null;
}
