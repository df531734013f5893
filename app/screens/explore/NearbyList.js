import PersonRow from "#/components/people/PersonRow";
import LocationBanner from "#/components/places/LocationBanner";
import PagedList from "#/components/ui/PagedList";
import StateMessage from "#/components/ui/StateMessage";
import { useNearbyPeople } from "#/hooks/useExplore";
import { EXPLORE } from "#/text/explore";

// Without a point the API would list Members too, so the list starts from the country's middle.
const MIDDLE_OF_COUNTRY = "39,35";

export default function NearbyList({ filters, viewer, explainsDistances, onClear }) {
  const list = useNearbyPeople({ ...filters, near: viewer.near ?? MIDDLE_OF_COUNTRY });
  const isNarrowed = Object.values(filters).some(Boolean);

  return (
    <PagedList
      list={list}
      header={explainsDistances && <LocationBanner style={{ marginBottom: 4 }} />}
      renderItem={(person) => <PersonRow person={person} from={viewer.point} />}
      empty={
        isNarrowed ? (
          <StateMessage
            icon="search-outline"
            {...EXPLORE.noMatch}
            action={{ label: EXPLORE.clear, onPress: onClear }}
          />
        ) : (
          <StateMessage icon="people-outline" {...EXPLORE.none} />
        )
      }
      resetKey={JSON.stringify(filters)}
    />
  );
}
