import { StyleSheet } from "react-native";

import CorrectionButton from "#/components/moderation/CorrectionButton";
import DecisionButton from "#/components/moderation/DecisionButton";
import ItemCopy from "#/components/moderation/ItemCopy";
import ItemHeading from "#/components/moderation/ItemHeading";
import LogEntryCard from "#/components/moderation/LogEntryCard";
import Party from "#/components/moderation/Party";
import { SuspensionButton } from "#/components/moderation/PartyButtons";
import Detail from "#/components/trust/Detail";
import Notice from "#/components/ui/Notice";
import PagedList from "#/components/ui/PagedList";
import Panel from "#/components/ui/Panel";
import QueryState, { dataOf } from "#/components/ui/QueryState";
import { ScrollBody } from "#/components/ui/Screen";
import { FLEX, HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { useModeratedItem, useModerationList } from "#/hooks/useModeration";
import { useOwnProfile } from "#/stores/session";
import { REASON_FIELD } from "#/text/decisions";
import { MODERATION } from "#/text/moderation";
import { TRUST_TITLES } from "#/text/trustTitles";

import ModeratorsOnly from "./ModeratorsOnly";

function Decisions({ item }) {
  const { owner, hiding } = item;
  if (useOwnProfile().id === owner.id) return <Notice tone="muted" message={MODERATION.item.own} />;
  const decision = hiding ? "undo" : "hide";
  return (
    <HStack wraps>
      <CorrectionButton item={item} style={FLEX.field} />
      <DecisionButton key={decision} decision={decision} subject={hiding ?? item} style={FLEX.field} />
    </HStack>
  );
}

function ItemWithHistory({ item, onRefresh }) {
  const { owner, content, hiding } = item;
  const history = useModerationList("log", { subject: owner.id });
  const header = (
    <VStack style={styles.header}>
      <Panel>
        <ItemHeading item={item} />
        <ItemCopy content={content} />
        <Detail label={REASON_FIELD.label} value={hiding?.reason} />
        <Decisions item={item} />
      </Panel>
      <Panel>
        <Party party={owner} />
        {owner.waitingCount > 0 && (
          <Notice tone="warning" icon="flag-outline" message={MODERATION.party.waiting(owner.waitingCount)} />
        )}
        <SuspensionButton party={owner} kind={owner.suspendedAt ? "soft" : "danger"} />
      </Panel>
      <Text variant="heading" heading={2}>
        {MODERATION.item.history}
      </Text>
    </VStack>
  );

  return (
    <PagedList
      list={history}
      header={header}
      renderItem={(entry) => <LogEntryCard item={entry} isInHistory />}
      empty={<Text tone="muted">{MODERATION.party.noHistory}</Text>}
      onRefresh={onRefresh}
    />
  );
}

function Content({ targetType, targetId }) {
  const query = useModeratedItem({ targetType, targetId });
  const item = dataOf(query);
  if (item) return <ItemWithHistory item={item} onRefresh={query.refetch} />;
  return (
    <ScrollBody>
      <QueryState query={query} />
    </ScrollBody>
  );
}

/** Any item or profile, reported or not, with the decisions on it and on its owner. */
export default function ModeratedItemScreen({ route }) {
  return (
    <ModeratorsOnly title={TRUST_TITLES.moderatedItem}>
      <Content {...route.params} />
    </ModeratorsOnly>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: 4 } });
