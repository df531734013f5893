import Detail from "#/components/trust/Detail";
import IconTile from "#/components/ui/IconTile";
import Panel from "#/components/ui/Panel";
import { HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { CONTENT_KINDS } from "#/text/contentKinds";
import { longDate, timeAgo } from "#/text/dates";
import { REASON_FIELD } from "#/text/decisions";
import { MODERATION, nameOf } from "#/text/moderation";
import { GAP } from "#/theme/metrics";

const LOOKS = {
  hide: { icon: "eye-off-outline", tone: "danger" },
  dismiss: { icon: "flag-outline", tone: "muted" },
  undo_hiding: { icon: "eye-outline" },
  suspend: { icon: "pause-circle-outline", tone: "danger" },
  lift_suspension: { icon: "play-circle-outline" },
  erase_account: { icon: "trash-outline", tone: "muted" },
  approve_verification: { icon: "shield-checkmark-outline" },
  reject_verification: { icon: "shield-outline", tone: "warning" },
  revoke_verification: { icon: "shield-outline", tone: "danger" },
};

export default function LogEntryCard({
  item: { action, moderator, subject, targetType, reason, createdAt },
}) {
  return (
    <Panel role="article">
      <HStack gap={GAP} style={{ alignItems: "flex-start" }}>
        <IconTile {...LOOKS[action]} />
        <VStack gap={2} fills>
          <Text weight="semibold">{MODERATION.log.actions[action]}</Text>
          <Detail label={CONTENT_KINDS[targetType]?.ownerName} value={nameOf(subject)} />
          <Detail label={REASON_FIELD.label} value={reason} />
          <Detail label={MODERATION.log.moderator} value={nameOf(moderator)} />
          <Text variant="caption" tone="muted">
            {`${longDate(createdAt)} · ${timeAgo(createdAt)}`}
          </Text>
        </VStack>
      </HStack>
    </Panel>
  );
}
