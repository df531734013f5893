import { isSameSearch, toSavedFilters } from "@tarim-agi/rules/savedSearches";

import Button from "#/components/ui/Button";
import { useWithAccount } from "#/hooks/useNavigationActions";
import { useSavedSearches, useSaveSearch } from "#/hooks/useSavedSearches";
import { SAVED_SEARCHES as TEXT } from "#/text/savedSearches";

/**
 * Saves the search in `query`, which holds parameters of `GET /ads`. Once it is saved, it leads to the
 * saved ones. `onReworded` gets the saved words if the server finished a half-typed one.
 */
export default function SaveSearchButton({ query, isBrief, onReworded, ...button }) {
  const filters = toSavedFilters(query);
  const isSaved = useSavedSearches().items?.some((search) => isSameSearch(search.filters, filters));
  const { mutate, isPending } = useSaveSearch();
  const withAccount = useWithAccount("arama");
  const onSuccess = ({ filters: { q } }) => isSameSearch({ q }, { q: filters.q }) || onReworded(q);

  const [label, briefLabel] = isSaved ? [TEXT.isSaved, TEXT.isSavedBriefly] : [TEXT.save, TEXT.saveBriefly];
  const action = isSaved
    ? { to: ["SavedSearches"] }
    : { onPress: () => withAccount(() => mutate(filters, { onSuccess })) };
  return (
    <Button
      icon={isSaved ? "bookmark" : "bookmark-outline"}
      label={isBrief ? briefLabel : label}
      aria-label={label}
      isBusy={isPending}
      {...action}
      {...button}
    />
  );
}
