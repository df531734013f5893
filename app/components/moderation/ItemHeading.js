import IconButton from "#/components/ui/IconButton";
import { HStack } from "#/components/ui/Stacks";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";
import { CONTENT_KINDS } from "#/text/contentKinds";
import { MODERATION } from "#/text/moderation";

const TONES = { visible: "primary", hidden: "warning", deleted: "muted" };

/** What kind of item a case is about and whether others see it, with a link to its page. */
export default function ItemHeading({
  item: { targetType, targetId, content, itemStatus, hiddenCauses },
  start,
}) {
  const { statuses, hiddenByReports, open } = MODERATION.item;
  const kind = CONTENT_KINDS[targetType];
  return (
    <HStack>
      {start}
      <HStack wraps fills>
        <Text variant="heading" heading={2}>
          {kind.name}
        </Text>
        <Tag
          tone={TONES[itemStatus]}
          label={hiddenCauses.includes("reports") ? hiddenByReports : statuses[itemStatus]}
          style={{ alignSelf: "center" }}
        />
      </HStack>
      {itemStatus !== "deleted" && (
        <IconButton
          kind="bare"
          tone="primary"
          icon="open-outline"
          label={open}
          to={kind.page({ ...content, id: targetId })}
          style={{ margin: -8 }}
        />
      )}
    </HStack>
  );
}
