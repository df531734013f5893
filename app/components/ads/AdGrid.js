import PagedList from "#/components/ui/PagedList";
import Text from "#/components/ui/Text";
import { MARKET } from "#/text/market";
import { themedStyles } from "#/theme/ThemeProvider";

import AdCard, { AdCardsSkeleton, useAdColumns } from "./AdCard";

function MentionsHeading() {
  return (
    <Text variant="small" weight="semibold" tone="muted" heading={2} style={useStyles().divider}>
      {MARKET.mentions}
    </Text>
  );
}

const DIVIDER = { element: <MentionsHeading />, isBefore: (ad) => ad.isMention };

/** A `PagedList` of ads, in as many columns as fit. */
export default function AdGrid({ asRows, from, size = "wide", ...list }) {
  const columns = useAdColumns({ asRows, size });
  return (
    <PagedList
      size={size}
      columns={columns}
      renderItem={(ad) => <AdCard ad={ad} isRow={asRows || columns === 1} from={from} />}
      skeleton={asRows || columns === 1 ? undefined : <AdCardsSkeleton columns={columns} />}
      divider={DIVIDER}
      {...list}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  divider: { marginVertical: 6, paddingTop: 8, borderTopWidth: 1, borderColor: colors.line },
}));
