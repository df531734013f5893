import { GAP } from "@tarim-agi/rules/metrics";

import ActionRow, { RowGroup } from "#/components/ui/ActionRow";
import IconTile from "#/components/ui/IconTile";
import Panel from "#/components/ui/Panel";
import Passages from "#/components/ui/Passages";
import Screen, { ScrollBody } from "#/components/ui/Screen";
import { FLEX, HStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import TopBar from "#/components/ui/TopBar";
import { useSite } from "#/hooks/useSite";
import { COMMON } from "#/text/common";
import { HELP } from "#/text/help";
import { TRUST_TITLES } from "#/text/trustTitles";

function Topic({ icon, title, points }) {
  return (
    <Panel>
      <HStack gap={GAP}>
        <IconTile icon={icon} />
        <Text weight="bold" heading={2} style={FLEX.share}>
          {title}
        </Text>
      </HStack>
      {points.map((point) => (
        <Text key={point} selectable>
          {point}
        </Text>
      ))}
    </Panel>
  );
}

export default function HelpScreen() {
  const contact = useSite().data?.operatorContact;
  return (
    <Screen>
      <TopBar title={COMMON.help} />
      <ScrollBody>
        {HELP.topics(contact).map((topic) => (
          <Topic key={topic.title} {...topic} />
        ))}
        {contact && <Passages passages={[[HELP.contact, contact]]} />}
        <RowGroup>
          <ActionRow icon="gift-outline" label={TRUST_TITLES.freeUse} to={["FreeUse"]} />
          <ActionRow icon="lock-closed-outline" label={TRUST_TITLES.privacy} to={["Privacy"]} />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
