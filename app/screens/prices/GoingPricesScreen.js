import { PRICE_WORDING } from "@tarim-agi/rules/priceWording";
import { fold } from "@tarim-agi/rules/text";
import { useCallback, useState } from "react";

import GoingPriceRow from "#/components/prices/GoingPriceRow";
import PagedList from "#/components/ui/PagedList";
import Screen from "#/components/ui/Screen";
import SearchField from "#/components/ui/SearchField";
import StateMessage from "#/components/ui/StateMessage";
import Text from "#/components/ui/Text";
import TopBar from "#/components/ui/TopBar";
import { useLayout } from "#/hooks/useLayout";
import { useHomeButton } from "#/hooks/useNavigationActions";
import { useGoingPrices } from "#/hooks/usePrices";
import { PRICES } from "#/text/prices";

// A shorter list is read at a glance.
const SEARCHABLE_FROM = 10;

export default function GoingPricesScreen() {
  const [typed, setTyped] = useState("");
  const list = useGoingPrices(
    useCallback(({ productName }) => fold(productName).includes(fold(typed)), [typed]),
  );
  const toMarket = useHomeButton("ad");

  return (
    <Screen>
      <TopBar title={PRICES.title} />
      <PagedList
        list={list}
        columns={useLayout().isWide ? 2 : 1}
        renderItem={(price) => <GoingPriceRow price={price} />}
        header={
          <>
            {(typed !== "" || list.items?.length >= SEARCHABLE_FROM) && (
              <SearchField label={PRICES.search} value={typed} onChange={setTyped} />
            )}
            <Text variant="small" tone="muted" style={{ marginBottom: 8 }}>
              {PRICE_WORDING.caveat}
            </Text>
          </>
        }
        empty={
          <StateMessage
            icon="stats-chart-outline"
            title={typed ? PRICES.noMatch(typed) : PRICES.none}
            message={PRICE_WORDING.enough}
            action={toMarket}
          />
        }
      />
    </Screen>
  );
}
