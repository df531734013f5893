import { savedCentre } from "@tarim-agi/rules/savedSearches";
import { StyleSheet } from "react-native";

import PermissionNotice from "#/components/inbox/PermissionNotice";
import ActionRow, { RowGroup } from "#/components/ui/ActionRow";
import IconButton from "#/components/ui/IconButton";
import PagedList from "#/components/ui/PagedList";
import Screen from "#/components/ui/Screen";
import { HStack, VStack } from "#/components/ui/Stacks";
import StateMessage from "#/components/ui/StateMessage";
import Text from "#/components/ui/Text";
import TopBar from "#/components/ui/TopBar";
import { useHomeButton } from "#/hooks/useNavigationActions";
import { useRemoveSearch, useSavedSearches } from "#/hooks/useSavedSearches";
import { describeFilters } from "#/screens/ads/FilterChips";
import { marketLink, PER, SORTS } from "#/screens/ads/marketFilters";
import { SAVED_SEARCHES as TEXT } from "#/text/savedSearches";

/** Saved filters as the market holds them. It has no filter by product, but finds one by its id's words. */
function toMarketFilters({ q, product, nearDistrict, terms, per, sort, ...filters }) {
  const isByListedPrice = !per && (filters.min ?? filters.max) !== undefined;
  return {
    ...filters,
    ...(nearDistrict && savedCentre(nearDistrict)),
    q: [product?.replaceAll("-", " "), q].filter(Boolean).join(" "),
    terms: terms?.split(","),
    per: isByListedPrice ? PER.listed : PER[per],
    order: Object.keys(SORTS).find((order) => SORTS[order] === sort),
  };
}

function SavedSearchRow({ search }) {
  const remove = useRemoveSearch();
  const filters = toMarketFilters(search.filters);
  const labels = describeFilters(filters, search.isPerKg).map(({ label }) => label);
  const [name = TEXT.everything, ...details] = [filters.q, ...labels].filter(Boolean);

  return (
    <RowGroup style={styles.card}>
      <HStack>
        <VStack fills>
          <ActionRow
            icon="search-outline"
            label={name}
            about={details.join(" · ") || undefined}
            to={marketLink(filters)}
            end={false}
          />
        </VStack>
        <IconButton
          kind="bare"
          tone="muted"
          icon="trash-outline"
          label={TEXT.remove([name, ...details].join(", "))}
          disabled={remove.isPending}
          onPress={() => remove.mutate(search)}
        />
      </HStack>
    </RowGroup>
  );
}

export default function SavedSearchesScreen() {
  const list = useSavedSearches();
  const toMarket = useHomeButton("ad");

  return (
    <Screen>
      <TopBar title={TEXT.title} />
      <PagedList
        list={list}
        renderItem={(search) => <SavedSearchRow search={search} />}
        header={
          list.items?.length > 0 && (
            <VStack style={styles.header}>
              <PermissionNotice onlyToAsk />
              <Text variant="small" tone="muted">
                {TEXT.about}
              </Text>
            </VStack>
          )
        }
        empty={<StateMessage icon="bookmark-outline" {...TEXT.empty} action={toMarket} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: 8 }, card: { paddingRight: 4 } });
