import { GAP } from "@tarim-agi/rules/metrics";
import { formatDecimal } from "@tarim-agi/rules/numbers";

import ActionRow, { RowGroup } from "#/components/ui/ActionRow";
import BrandHeader from "#/components/ui/BrandHeader";
import Chapter from "#/components/ui/Chapter";
import Notice from "#/components/ui/Notice";
import Passages from "#/components/ui/Passages";
import Screen, { ScrollBody } from "#/components/ui/Screen";
import { FLEX, HStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import TopBar from "#/components/ui/TopBar";
import { FREE_USE } from "#/text/freeUse";
import { TRUST_TITLES } from "#/text/trustTitles";
import { themedStyles } from "#/theme/ThemeProvider";

export default function FreeUseScreen() {
  const styles = useStyles();
  const { lead, promises, warning, limits, order } = FREE_USE;

  const header = <BrandHeader title={TRUST_TITLES.freeUse} about={lead} bar={<TopBar />} />;

  return (
    <Screen hasGreenHeader>
      <ScrollBody header={header}>
        <RowGroup>
          {promises.map((promise) => (
            <ActionRow key={promise.label} {...promise} />
          ))}
        </RowGroup>
        <Notice tone="warning" {...warning} />
        <Chapter title={limits.title} about={limits.about}>
          <RowGroup role="list">
            {limits.rows.map(([name, limit], index) => (
              <HStack
                key={name}
                role="listitem"
                gap={GAP}
                style={[styles.limit, index > 0 && styles.divided]}
              >
                <Text style={FLEX.share}>{name}</Text>
                <Text weight="bold" tone="primary">
                  {formatDecimal(limit)}
                </Text>
              </HStack>
            ))}
          </RowGroup>
        </Chapter>
        <Chapter title={order.title}>
          <Passages passages={order.sections} />
        </Chapter>
        <RowGroup>
          <ActionRow icon="lock-closed-outline" label={TRUST_TITLES.privacy} to={["Privacy"]} />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  limit: { paddingVertical: GAP },
  divided: { borderTopWidth: 1, borderColor: colors.line },
}));
