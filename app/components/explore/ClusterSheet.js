import { roundPoint } from "@tarim-agi/rules/distance";

import PersonRow from "#/components/people/PersonRow";
import Button from "#/components/ui/Button";
import Notice from "#/components/ui/Notice";
import QueryState from "#/components/ui/QueryState";
import Sheet from "#/components/ui/Sheet";
import { RowsSkeleton } from "#/components/ui/Skeleton";
import { VStack } from "#/components/ui/Stacks";
import { useNearbyPeople } from "#/hooks/useExplore";
import { EXPLORE } from "#/text/explore";

/** The people whom a district's pin counts. At the "point" level, those who share an exact point have their own. */
function DistrictPeople({ pin, level, filters, from }) {
  const { lat, lng } = roundPoint(pin);
  const isCentreOnly = level === "point";
  const { q, type } = filters;
  const list = useNearbyPeople({
    near: `${lat},${lng}`,
    district: pin.districtId,
    ...(isCentreOnly ? { q, type } : filters),
  });
  const people = list.items?.filter(
    (person) => !isCentreOnly || (person.lat === pin.lat && person.lng === pin.lng),
  );
  if (!people) return <QueryState query={list} skeleton={<RowsSkeleton count={2} />} />;

  return (
    <>
      {people.map((person) => (
        <PersonRow key={person.id} person={person} from={from} />
      ))}
      {list.items.length === 0 && <Notice tone="muted" message={EXPLORE.noMatch.title} />}
      {list.isFetchNextPageError && <Notice tone="warning" message={list.error.message} />}
      {list.hasNextPage && people.length < pin.count && (
        <Button
          kind="soft"
          label={EXPLORE.more}
          isBusy={list.isFetchingNextPage}
          onPress={() => list.fetchNextPage()}
        />
      )}
    </>
  );
}

/** Everyone behind a pin that no zoom takes apart, such as those who share a district's centre. */
export default function ClusterSheet({ cluster: { name, pins, level, bounds }, filters, from, onClose }) {
  return (
    <Sheet title={name} onClose={onClose}>
      <VStack gap={8}>
        {pins
          .filter(({ profile }) => profile)
          .map(({ key, profile }) => (
            <PersonRow key={key} person={profile} from={from} />
          ))}
        {pins
          .filter(({ profile }) => !profile)
          .map((pin) => (
            <DistrictPeople key={pin.key} filters={{ ...filters, bounds }} {...{ pin, level, from }} />
          ))}
      </VStack>
    </Sheet>
  );
}
