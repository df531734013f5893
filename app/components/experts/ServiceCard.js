import { categoryOf } from "@tarim-agi/rules/categories";
import { memo } from "react";
import { StyleSheet } from "react-native";

import { areaName } from "../../text/services";
import { PersonSummary } from "../people/PersonRow";
import PlaceLine from "../places/PlaceLine";
import Card from "../ui/Card";
import { FLEX, Row, Stack } from "../ui/Stack";
import Tag from "../ui/Tag";
import Text from "../ui/Text";

const PROVINCES_NAMED = 3;

/** A service under its expert, as the directory lists it. With `from`, a point, it tells how far away they are. */
export const ServiceCard = memo(function ServiceCard({ service: { id, title, priceNote, owner }, from }) {
  return (
    <Card to={["ServiceDetail", { id }]} style={styles.card}>
      <PersonSummary person={owner} from={from} />
      <Text weight="semibold" style={styles.title}>
        {title}
      </Text>
      <Row wraps isSpread style={styles.foot}>
        <PlaceLine place={owner} />
        {priceNote && (
          <Text variant="caption" tone="muted" style={FLEX.shrink}>
            {priceNote}
          </Text>
        )}
      </Row>
    </Card>
  );
});

/** A service where its expert is known: its category, or `tag` instead, its title, area and price. */
export function ServiceSummary({ service: { title, categoryId, areaProvinceIds, priceNote }, tag }) {
  return (
    <Stack gap={6}>
      {tag ?? <Tag label={categoryOf(categoryId).name} />}
      <Text weight="semibold">{title}</Text>
      <Row wraps isSpread style={styles.foot}>
        <Text variant="small" tone="muted" style={FLEX.shrink}>
          {areaName(areaProvinceIds, PROVINCES_NAMED)}
        </Text>
        {Boolean(priceNote) && (
          <Text variant="small" tone="muted" style={FLEX.shrink}>
            {priceNote}
          </Text>
        )}
      </Row>
    </Stack>
  );
}

export function ServiceSummaryCard({ service }) {
  return (
    <Card to={["ServiceDetail", { id: service.id }]} style={styles.card}>
      <ServiceSummary service={service} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 6 },
  title: { flexGrow: 1, marginTop: 4 },
  foot: { rowGap: 2 },
});
