import { GAP, RADIUS } from "@tarim-agi/rules/metrics";
import { View } from "react-native";

import Photo from "#/components/photos/Photo";
import { HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { CONFLICT } from "#/text/conflicts";
import { themedStyles } from "#/theme/ThemeProvider";

function Version({ name, value }) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={name} style={styles.version}>
      <Text variant="small" tone="muted">
        {name}
      </Text>
      {Array.isArray(value) ? (
        <HStack wraps>
          {value.map((url) => (
            <Photo key={url} url={url} style={styles.photo} />
          ))}
        </HStack>
      ) : (
        <Text selectable>{value}</Text>
      )}
    </View>
  );
}

/** A field as this device and the server have it, each as text or as a list of photos. */
export default function Comparison({ label, mine, theirs }) {
  return (
    <VStack gap={6}>
      <Text weight="semibold">{label}</Text>
      <Version name={CONFLICT.mine} value={mine} />
      <Version name={CONFLICT.theirs} value={theirs} />
    </VStack>
  );
}

const useStyles = themedStyles((colors) => ({
  version: { gap: 2, padding: GAP, borderRadius: RADIUS.card, backgroundColor: colors.well },
  photo: { width: 56, height: 56, borderRadius: 8 },
}));
