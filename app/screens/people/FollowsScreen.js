import PersonRow from "#/components/people/PersonRow";
import PagedList from "#/components/ui/PagedList";
import { dataOf } from "#/components/ui/QueryState";
import Screen from "#/components/ui/Screen";
import StateMessage from "#/components/ui/StateMessage";
import Text from "#/components/ui/Text";
import TopBar from "#/components/ui/TopBar";
import { useFollows } from "#/hooks/usePeopleLists";
import { useProfile } from "#/hooks/useProfile";
import { useOwnProfile } from "#/stores/session";
import { PEOPLE_LISTS } from "#/text/businessPage";
import { EXPERT_TITLES } from "#/text/expertTitles";

const DIRECTIONS = { Followers: "followers", Following: "following" };
const FIND_PEOPLE = { icon: "search-outline", label: EXPERT_TITLES.peopleSearch, to: ["PeopleSearch"] };

/** Who follows a profile, or whom it follows, by the route's name. */
export default function FollowsScreen({ route: { name, params } }) {
  const direction = DIRECTIONS[name];
  const profile = dataOf(useProfile(params.id));
  const isOwn = useOwnProfile()?.id === params.id;

  return (
    <Screen>
      <TopBar title={EXPERT_TITLES[direction]} />
      <PagedList
        list={useFollows(params.id, direction)}
        renderItem={(person) => <PersonRow person={person} />}
        header={
          <Text variant="small" tone="muted" style={{ paddingBottom: 4 }}>
            {profile?.displayName}
          </Text>
        }
        empty={
          <StateMessage
            icon="people-outline"
            {...PEOPLE_LISTS.empty[direction]}
            action={isOwn && FIND_PEOPLE}
          />
        }
      />
    </Screen>
  );
}
