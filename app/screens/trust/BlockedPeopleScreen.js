import PersonRow from "#/components/people/PersonRow";
import BlockButton from "#/components/trust/BlockButton";
import PagedList from "#/components/ui/PagedList";
import Screen from "#/components/ui/Screen";
import StateMessage from "#/components/ui/StateMessage";
import TopBar from "#/components/ui/TopBar";
import { useBlockedPeople } from "#/hooks/useBlocking";
import { BLOCKING } from "#/text/blocking";
import { TRUST_TITLES } from "#/text/trustTitles";

export default function BlockedPeopleScreen() {
  return (
    <Screen>
      <TopBar title={TRUST_TITLES.blocked} />
      <PagedList
        list={useBlockedPeople()}
        renderItem={(person) => (
          <PersonRow person={person} end={<BlockButton person={{ ...person, isBlocked: true }} />} />
        )}
        empty={<StateMessage icon="ban-outline" {...BLOCKING.empty} />}
      />
    </Screen>
  );
}
