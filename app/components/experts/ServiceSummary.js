import { categoryOf } from "@tarim-agi/rules/categories";
import { areaAndPrice, CATEGORY_ICONS } from "@tarim-agi/rules/serviceWording";

import Panel from "#/components/ui/Panel";
import { VStack } from "#/components/ui/Stacks";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";

/** A service where its expert is known: its category, or `tag` instead, its title, area and price. */
export function ServiceSummary({ service, tag }) {
  const { title, categoryId } = service;
  return (
    <VStack gap={6}>
      {tag ?? <Tag icon={CATEGORY_ICONS[categoryId]} label={categoryOf(categoryId).name} />}
      <Text weight="semibold">{title}</Text>
      <Text variant="small" tone="muted">
        {areaAndPrice(service)}
      </Text>
    </VStack>
  );
}

export function ServiceSummaryCard({ service }) {
  return (
    <Panel to={["ServiceDetail", { id: service.id }]}>
      <ServiceSummary service={service} />
    </Panel>
  );
}
