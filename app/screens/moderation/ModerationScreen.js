import { GAP } from "@tarim-agi/rules/metrics";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import QueueTiles from "#/components/moderation/QueueTiles";
import Chip from "#/components/ui/Chip";
import PagedList from "#/components/ui/PagedList";
import SearchField from "#/components/ui/SearchField";
import Segments from "#/components/ui/Segments";
import { HStack } from "#/components/ui/Stacks";
import StateMessage from "#/components/ui/StateMessage";
import Strip from "#/components/ui/Strip";
import { useLayout } from "#/hooks/useLayout";
import { useModerationList, useQueueSizes } from "#/hooks/useModeration";
import { MODERATION } from "#/text/moderation";
import { TRUST_TITLES } from "#/text/trustTitles";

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

function CardList({ shown: { name, icon, Item }, switcher, onRefresh }) {
  const [search, setSearch] = useState("");
  const [isEarlyOnly, setIsEarlyOnly] = useState(false);
  const filters = {
    deletionRequests: { early: isEarlyOnly || undefined },
    verifiedProfiles: { q: search || undefined },
  }[name];
  const list = useModerationList(name, filters);

  const header = (
    <>
      {switcher}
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
        <View style={styles.search}>
          <SearchField label={MODERATION.searchBadges} value={search} onChange={setSearch} />
        </View>
      )}
    </>
  );

  return (
    <PagedList
      list={list}
      size="wide"
      columns={useLayout().isWide && name !== "log" ? 2 : 1}
      resetKey={name}
      header={header}
      renderItem={(item) => <Item item={item} />}
      empty={
        <StateMessage icon={icon} {...MODERATION.empty[filters?.early ? "earlyDeletionRequests" : name]} />
      }
      onRefresh={onRefresh}
    />
  );
}

function Desk({ navigation, route: { params = {} } }) {
  const { column } = useLayout("wide");
  const sizes = useQueueSizes();
  // It opens where there is work, and stays there when that is done.
  const [opening] = useState(() => LISTS.find(({ name }) => sizes.data?.[name] > 0) ?? LISTS[0]);
  const shown = LISTS.find(({ slug }) => slug === params.bolum) ?? opening;
  const { group, Body = CardList } = shown;

  function show({ slug }) {
    navigation.setParams({ bolum: slug });
    sizes.refetch();
  }

  const switcher = (
    <View style={styles.switcher}>
      {group === "waiting" && (
        <QueueTiles queues={listsIn(group)} sizes={sizes.data} value={shown} onChange={show} />
      )}
      {group === "inForce" && <ListChips value={shown} onChange={show} />}
    </View>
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
      <Body shown={shown} switcher={switcher} onRefresh={sizes.refetch} />
    </>
  );
}

export default function ModerationScreen(props) {
  return (
    <ModeratorsOnly size="wide" title={TRUST_TITLES.moderation}>
      <Desk {...props} />
    </ModeratorsOnly>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: 8 },
  switcher: { paddingTop: GAP, paddingBottom: 4 },
});
