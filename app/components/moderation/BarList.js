import { formatDecimal } from "@tarim-agi/rules/numbers";
import { View } from "react-native";

import { FLEX, HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { themedStyles } from "#/theme/ThemeProvider";

/** `rows` of `{ name, count }`, each over a bar that compares it with the largest. */
export default function BarList({ rows }) {
  const styles = useStyles();
  const most = Math.max(1, ...rows.map(({ count }) => count));
  return rows.map(({ name, count }) => (
    <VStack key={name} gap={4} accessible>
      <HStack>
        <Text variant="small" style={FLEX.share}>
          {name}
        </Text>
        <Text variant="small" weight="semibold">
          {formatDecimal(count)}
        </Text>
      </HStack>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * count) / most}%` }]} />
      </View>
    </VStack>
  ));
}

const useStyles = themedStyles((colors) => ({
  track: { borderRadius: 3, backgroundColor: colors.well },
  bar: { height: 6, borderRadius: 3, backgroundColor: colors.primary },
}));
