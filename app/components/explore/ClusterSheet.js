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

/** Everyone behind a pin that no zoom takes apart, such as those who share a district's centre. */
export default function ClusterSheet({ cluster, filters, from, onClose }) {
  const { lat, lng } = roundPoint(cluster);
  const list = useNearbyPeople({ near: `${lat},${lng}`, ...filters, district: cluster.districtId });

  return (
    <Sheet title={cluster.name} onClose={onClose}>
      <VStack gap={8}>
        {list.items?.map((person) => (
          <PersonRow key={person.id} person={person} from={from} />
        ))}
        {!list.items && <QueryState query={list} skeleton={<RowsSkeleton count={2} />} />}
        {list.items?.length === 0 && <Notice tone="muted" message={EXPLORE.noMatch.title} />}
        {list.isFetchNextPageError && <Notice tone="warning" message={list.error.message} />}
        {list.hasNextPage && (
          <Button
            kind="soft"
            label={EXPLORE.more}
            isBusy={list.isFetchingNextPage}
            onPress={() => list.fetchNextPage()}
          />
        )}
      </VStack>
    </Sheet>
  );
}
