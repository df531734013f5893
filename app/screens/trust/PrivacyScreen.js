import { GAP } from "@tarim-agi/rules/metrics";

import Detail from "#/components/trust/Detail";
import DownloadRow from "#/components/trust/DownloadRow";
import ActionRow, { RowGroup } from "#/components/ui/ActionRow";
import Chapter from "#/components/ui/Chapter";
import IconTile from "#/components/ui/IconTile";
import Notice from "#/components/ui/Notice";
import Panel from "#/components/ui/Panel";
import Passages from "#/components/ui/Passages";
import QueryState from "#/components/ui/QueryState";
import Screen, { ScrollBody } from "#/components/ui/Screen";
import { FLEX, HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import TopBar from "#/components/ui/TopBar";
import { useSite } from "#/hooks/useSite";
import { useOwnProfile } from "#/stores/session";
import { PRIVACY } from "#/text/privacy";
import { TRUST_TITLES } from "#/text/trustTitles";

function StoredData({ icon, name, why, seenBy, kept }) {
  return (
    <Panel>
      <HStack gap={GAP}>
        <IconTile icon={icon} />
        <Text weight="bold" heading={3} style={FLEX.share}>
          {name}
        </Text>
      </HStack>
      <Text variant="small" tone="muted">
        {why}
      </Text>
      <VStack gap={2}>
        <Detail label={PRIVACY.stored.seenBy} value={seenBy} />
        <Detail label={PRIVACY.stored.kept} value={kept} />
      </VStack>
    </Panel>
  );
}

export default function PrivacyScreen() {
  const profile = useOwnProfile();
  const site = useSite();

  return (
    <Screen>
      <TopBar title={TRUST_TITLES.privacy} />
      <ScrollBody>
        <Notice icon="lock-closed" message={PRIVACY.lead} />
        <RowGroup>
          {profile && <DownloadRow />}
          {profile?.type && (
            <ActionRow icon="ban-outline" label={TRUST_TITLES.blocked} to={["BlockedPeople"]} />
          )}
          <ActionRow
            icon="trash-outline"
            tone="danger"
            label={TRUST_TITLES.deletion}
            about={PRIVACY.deletionAbout}
            to={["AccountDeletion"]}
          />
        </RowGroup>
        <Chapter title={PRIVACY.stored.title}>
          {PRIVACY.stored.items.map((item) => (
            <StoredData key={item.name} {...item} />
          ))}
        </Chapter>
        <Chapter title={PRIVACY.more}>
          {site.data ? <Passages passages={PRIVACY.sections(site.data)} /> : <QueryState query={site} />}
        </Chapter>
      </ScrollBody>
    </Screen>
  );
}
