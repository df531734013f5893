import PagedList from "#/components/ui/PagedList";

import AdCard, { AdCardsSkeleton, useAdColumns } from "./AdCard";

/** A `PagedList` of ads, in as many columns as fit. */
export default function AdGrid({ asRows, from, size = "wide", ...list }) {
  const columns = useAdColumns({ asRows, size });
  return (
    <PagedList
      size={size}
      columns={columns}
      renderItem={(ad) => <AdCard ad={ad} isRow={asRows || columns === 1} from={from} />}
      skeleton={asRows || columns === 1 ? undefined : <AdCardsSkeleton columns={columns} />}
      {...list}
    />
  );
}
