import { useState } from "react";
import { StyleSheet, View } from "react-native";

import QueueTiles from "#/components/moderation/QueueTiles";
import Chip from "#/components/ui/Chip";
import Notice from "#/components/ui/Notice";
import PagedList from "#/components/ui/PagedList";
import SearchField from "#/components/ui/SearchField";
import Segments from "#/components/ui/Segments";
import { HStack, VStack } from "#/components/ui/Stacks";
import StateMessage from "#/components/ui/StateMessage";
import Strip from "#/components/ui/Strip";
import { useLayout } from "#/hooks/useLayout";
import { useModerationList, useQueueSizes } from "#/hooks/useModeration";
import { MODERATION } from "#/text/moderation";
import { TRUST_TITLES } from "#/text/trustTitles";
import { GAP } from "#/theme/metrics";

import { LISTS, listsIn } from "./lists";
import ModeratorsOnly from "./ModeratorsOnly";

function ListChips({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label={MODERATION.groups.inForce}>
      <Strip>
        {listsIn("inForce").map((list) => (
          <Chip
            key={list.name}
            role="radio"
            label={MODERATION.lists[list.name]}
            isSelected={list === value}
            onPress={() => onChange(list)}
          />
        ))}
      </Strip>
    </View>
  );
}

function Desk({ navigation, route: { params = {} } }) {
  const { column } = useLayout();
  const [search, setSearch] = useState("");
  const [isEarlyOnly, setIsEarlyOnly] = useState(false);
  const sizes = useQueueSizes();
  // It opens where there is work, and stays there when that is done.
  const [opening] = useState(() => LISTS.find(({ name }) => sizes.data?.[name] > 0) ?? LISTS[0]);
  const shown = LISTS.find(({ slug }) => slug === params.bolum) ?? opening;
  const { name, group, icon, Item } = shown;
  const filters = {
    deletionRequests: { early: isEarlyOnly || undefined },
    verifiedProfiles: { q: search || undefined },
    log: { subject: params.kisi },
  }[name];
  const list = useModerationList(name, filters);

  function show({ slug }) {
    navigation.setParams({ bolum: slug, kisi: undefined });
    sizes.refetch();
  }

  const header = (
    <VStack gap={8} style={styles.header}>
      {group === "waiting" && (
        <QueueTiles queues={listsIn(group)} sizes={sizes.data} value={shown} onChange={show} />
      )}
      {group === "inForce" && <ListChips value={shown} onChange={show} />}
      {name === "deletionRequests" && (
        <HStack>
          <Chip
            role="checkbox"
            icon="time-outline"
            label={MODERATION.deletion.earlyOnly}
            isSelected={isEarlyOnly}
            onPress={() => setIsEarlyOnly(!isEarlyOnly)}
          />
        </HStack>
      )}
      {name === "verifiedProfiles" && (
        <SearchField label={MODERATION.searchBadges} value={search} onChange={setSearch} />
      )}
      {filters?.subject && (
        <Notice
          tone="muted"
          message={MODERATION.log.oneAccount}
          actions={[{ label: MODERATION.log.showAll, onPress: () => show(shown) }]}
        />
      )}
    </VStack>
  );

  return (
    <>
      <View style={column}>
        <Segments
          kind="underlined"
          options={MODERATION.groups}
          value={group}
          onChange={(chosen) => show(listsIn(chosen)[0])}
        />
      </View>
      <PagedList
        list={list}
        resetKey={name}
        header={header}
        renderItem={(item) => <Item item={item} />}
        empty={
          <StateMessage icon={icon} {...MODERATION.empty[filters?.early ? "earlyDeletionRequests" : name]} />
        }
        onRefresh={sizes.refetch}
      />
    </>
  );
}

export default function ModerationScreen(props) {
  return (
    <ModeratorsOnly title={TRUST_TITLES.moderation}>
      <Desk {...props} />
    </ModeratorsOnly>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: GAP, paddingBottom: 4 } });
