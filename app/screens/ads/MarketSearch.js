import { useRef, useState } from "react";
import { View } from "react-native";

import SearchField from "#/components/ui/SearchField";
import { FLEX, HStack } from "#/components/ui/Stacks";
import SuggestionList from "#/components/ui/SuggestionList";
import { dismissKeyboard } from "#/device/keyboard";
import { useAdSuggestions } from "#/hooks/useAds";
import { useLayout } from "#/hooks/useLayout";
import { useSuggestionBox } from "#/hooks/useSuggestionBox";
import { forgetSearches, rememberSearch, useRecentSearches } from "#/stores/recentSearches";
import { MARKET } from "#/text/market";
import { themedStyles } from "#/theme/ThemeProvider";

const TEXT = MARKET.search;

const FORGET = { label: TEXT.forget, icon: "trash-outline", tone: "muted" };

const recentOption = (q) => ({ q, label: q, icon: "time-outline" });

const suggestedOption = ({ q, type, ...found }) => ({
  q,
  label: q,
  icon: type === "place" ? "location-outline" : "search-outline",
  note: MARKET.count(found),
});

// Districts of one name make one search.
const isFirstOfItsWords = ({ q }, index, all) => all.findIndex((other) => other.q === q) === index;

/**
 * The market's search box, with an `action` beside it. Its suggestions, or the recent searches while
 * it is empty, lie over `children`, which the keyboard leaves room for. `query` is the list's.
 * While `isUnmatched`, they hide the list, which would call a half-typed word a failure.
 */
export default function MarketSearch({ query, isUnmatched, onSearch, action, children }) {
  const styles = useStyles();
  const { column, isWide } = useLayout("wide");
  const field = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const recent = useRecentSearches();
  const suggested = useAdSuggestions({ ...query, exact: undefined }, { enabled: isOpen });
  const options = query.q
    ? suggested.filter(isFirstOfItsWords).map(suggestedOption)
    : [...recent.map(recentOption), ...(recent.length > 0 ? [FORGET] : [])];

  function finish(q) {
    rememberSearch(q);
    setIsOpen(false);
  }

  function pick(option) {
    if (option === FORGET) return forgetSearches();
    field.current.replace(option.q);
    finish(option.q);
    // With a real keyboard, the focus stays where the next key is expected.
    if (!isWide) dismissKeyboard();
  }

  const { box, list } = useSuggestionBox({ options, isOpen, setIsOpen, onPick: pick });

  return (
    <>
      <HStack style={[column, styles.bar]}>
        <SearchField
          ref={field}
          label={TEXT.label}
          value={query.q}
          onChange={onSearch}
          onStart={() => setIsOpen(true)}
          onFinish={finish}
          style={FLEX.share}
          {...box}
        />
        {action}
      </HStack>
      <View style={styles.below}>
        {children}
        {list && (
          <View style={[styles.overlay, isUnmatched && styles.cover]}>
            <View style={[column, styles.dropdown]}>
              <SuggestionList label={query.q ? TEXT.suggestions : TEXT.recent} {...list} />
            </View>
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { paddingBottom: 6 },
  below: { flex: 1 },
  overlay: { position: "absolute", inset: 0, paddingBottom: 8, pointerEvents: "box-none" },
  dropdown: { flexShrink: 1, pointerEvents: "box-none" },
  cover: { backgroundColor: colors.page, pointerEvents: "auto" },
}));
