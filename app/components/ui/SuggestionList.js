import { RADIUS } from "@tarim-agi/rules/metrics";
import { Platform, ScrollView, View } from "react-native";

import { themedStyles } from "#/theme/ThemeProvider";

import Icon from "./Icon";
import { FLEX } from "./Stacks";
import Text from "./Text";
import Touchable from "./Touchable";

/** The options below a search box, each `{ label, icon, note, tone }`. `useSuggestionBox` gives the props. */
export default function SuggestionList({ id, label, options, activeIndex, onPick }) {
  const styles = useStyles();
  return (
    // The box keeps the focus: losing it would close the list before the click arrived.
    <View style={styles.card} onMouseDown={(event) => event.preventDefault()}>
      <ScrollView
        id={id}
        role={Platform.OS === "web" ? "listbox" : "list"}
        aria-label={label}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
      >
        {options.map((option, index) => (
          <Touchable
            key={`${index} ${option.label}`}
            id={`${id}-${index}`}
            role="option"
            tabIndex={-1}
            aria-selected={index === activeIndex}
            onPress={() => onPick(option)}
            style={[styles.option, index === activeIndex && styles.active]}
          >
            <Icon name={option.icon} size={18} tone="muted" />
            <Text tone={option.tone} style={FLEX.share}>
              {option.label}
            </Text>
            <Text variant="small" tone="muted">
              {option.note}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexShrink: 1,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: `0 12px 32px -8px ${colors.scrim}`,
  },
  content: { padding: 4 },
  option: {
    minHeight: 46,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 12,
  },
  active: { backgroundColor: colors.tint },
}));
