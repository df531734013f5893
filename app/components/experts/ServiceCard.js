import { categoryOf } from "@tarim-agi/rules/categories";
import { memo } from "react";
import { StyleSheet } from "react-native";

import { areaName } from "../../text/services";
import { PersonSummary } from "../people/PersonRow";
import PlaceLine from "../places/PlaceLine";
import Panel from "../ui/Panel";
import { FLEX, HStack, VStack } from "../ui/Stacks";
import Tag from "../ui/Tag";
import Text from "../ui/Text";

const PROVINCES_NAMED = 3;

/** A service under its expert, as the directory lists it. With `from`, a point, it tells how far away they are. */
export const ServiceCard = memo(function ServiceCard({ service: { id, title, priceNote, owner }, from }) {
  return (
    <Panel to={["ServiceDetail", { id }]} style={styles.card}>
      <PersonSummary person={owner} from={from} />
      <Text weight="semibold" style={styles.title}>
        {title}
      </Text>
      <HStack wraps isSpread style={styles.foot}>
        <PlaceLine place={owner} />
        {priceNote && (
          <Text variant="caption" tone="muted" style={FLEX.shrink}>
            {priceNote}
          </Text>
        )}
      </HStack>
    </Panel>
  );
});

/** A service where its expert is known: its category, or `tag` instead, its title, area and price. */
export function ServiceSummary({ service: { title, categoryId, areaProvinceIds, priceNote }, tag }) {
  return (
    <VStack gap={6}>
      {tag ?? <Tag label={categoryOf(categoryId).name} />}
      <Text weight="semibold">{title}</Text>
      <HStack wraps isSpread style={styles.foot}>
        <Text variant="small" tone="muted" style={FLEX.shrink}>
          {areaName(areaProvinceIds, PROVINCES_NAMED)}
        </Text>
        {Boolean(priceNote) && (
          <Text variant="small" tone="muted" style={FLEX.shrink}>
            {priceNote}
          </Text>
        )}
      </HStack>
    </VStack>
  );
}

export function ServiceSummaryCard({ service }) {
  return (
    <Panel to={["ServiceDetail", { id: service.id }]} style={styles.card}>
      <ServiceSummary service={service} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 6 },
  title: { flexGrow: 1, marginTop: 4 },
  foot: { rowGap: 2 },
});
