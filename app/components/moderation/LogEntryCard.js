import { longDate, timeAgo } from "@tarim-agi/rules/dates";
import { GAP } from "@tarim-agi/rules/metrics";

import Detail from "#/components/trust/Detail";
import Button from "#/components/ui/Button";
import IconTile from "#/components/ui/IconTile";
import Panel from "#/components/ui/Panel";
import { HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { CONTENT_KINDS } from "#/text/contentKinds";
import { REASON_FIELD } from "#/text/decisions";
import { MODERATION, nameOf } from "#/text/moderation";

import { HistoryButton } from "./PartyButtons";

const LOOKS = {
  hide: { icon: "eye-off-outline", tone: "danger" },
  dismiss: { icon: "flag-outline", tone: "muted" },
  correct: { icon: "create-outline" },
  undo_hiding: { icon: "eye-outline" },
  suspend: { icon: "pause-circle-outline", tone: "danger" },
  lift_suspension: { icon: "play-circle-outline" },
  erase_account: { icon: "trash-outline", tone: "muted" },
  approve_verification: { icon: "shield-checkmark-outline" },
  reject_verification: { icon: "shield-outline", tone: "warning" },
  revoke_verification: { icon: "shield-outline", tone: "danger" },
};

/** A decision, with the way to its item and, unless it `isInHistory` of its account, to that account. */
export default function LogEntryCard({
  item: { action, moderator, subject, targetType, targetId, reason, createdAt },
  isInHistory,
}) {
  const review = targetId && targetType !== "profile" && (
    <Button
      isSmall
      kind="plain"
      icon="eye-outline"
      label={MODERATION.item.review}
      to={["ModeratedItem", { targetType, targetId }]}
    />
  );
  const history = !isInHistory && subject?.type && <HistoryButton party={subject} />;
  return (
    <Panel role="article">
      <HStack gap={GAP} style={{ alignItems: "flex-start" }}>
        <IconTile {...LOOKS[action]} />
        <VStack gap={2} fills>
          <Text weight="semibold">{MODERATION.log.actions[action]}</Text>
          <Detail label={CONTENT_KINDS[targetType]?.ownerName} value={nameOf(subject)} />
          <Detail label={action === "correct" ? MODERATION.log.change : REASON_FIELD.label} value={reason} />
          <Detail label={MODERATION.log.moderator} value={nameOf(moderator)} />
          <Text variant="caption" tone="muted">
            {`${longDate(createdAt)} · ${timeAgo(createdAt)}`}
          </Text>
        </VStack>
      </HStack>
      {(review || history) && (
        <HStack wraps style={{ columnGap: 16, rowGap: 0, marginVertical: -8 }}>
          {review}
          {history}
        </HStack>
      )}
    </Panel>
  );
}
