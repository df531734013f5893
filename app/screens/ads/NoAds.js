import Button from "#/components/ui/Button";
import StateMessage from "#/components/ui/StateMessage";
import { MARKET } from "#/text/market";

import { describeFilters } from "./FilterChips";
import { comparesPrices, hasFilters, NO_FILTERS, widened } from "./marketFilters";

const TEXT = MARKET.noMatch;

/** An empty market, or a search without a match and the `wider` one that has some. */
export default function NoAds({ filters, wider, isPerKg, onChange, children }) {
  if (!filters.q && !hasFilters(filters) && !(isPerKg && comparesPrices(filters)))
    return <StateMessage icon="storefront-outline" {...MARKET.none} />;

  const offered = wider && widened(filters, wider.filters);
  const labels = offered && describeFilters(offered, isPerKg).map(({ label }) => label);

  return (
    <StateMessage
      icon="search-outline"
      title={TEXT.title(filters.q)}
      message={offered ? TEXT.wider(offered, labels) : TEXT.message}
      action={
        offered && { kind: "primary", label: MARKET.filters.show(wider), onPress: () => onChange(offered) }
      }
    >
      {children}
      <Button
        kind="plain"
        label={TEXT.clear}
        onPress={() => onChange({ ...NO_FILTERS, q: null, exact: null, per: null })}
      />
    </StateMessage>
  );
}
