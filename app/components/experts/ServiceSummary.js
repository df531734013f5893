import { categoryOf } from "@tarim-agi/rules/categories";

import Panel from "#/components/ui/Panel";
import { VStack } from "#/components/ui/Stacks";
import Tag from "#/components/ui/Tag";
import Text from "#/components/ui/Text";
import { areaName } from "#/text/services";

import { CATEGORY_ICONS } from "./categoryIcons";

const PROVINCES_NAMED = 3;

/** A service where its expert is known: its category, or `tag` instead, its title, area and price. */
export function ServiceSummary({ service: { title, categoryId, areaProvinceIds, priceNote }, tag }) {
  return (
    <VStack gap={6}>
      {tag ?? <Tag icon={CATEGORY_ICONS[categoryId]} label={categoryOf(categoryId).name} />}
      <Text weight="semibold">{title}</Text>
      <Text variant="small" tone="muted">
        {[areaName(areaProvinceIds, PROVINCES_NAMED), priceNote].filter(Boolean).join("\n")}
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
