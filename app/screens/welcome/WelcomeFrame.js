import { StyleSheet } from "react-native";

import Card from "../../components/ui/Card";
import GreenHeader from "../../components/ui/GreenHeader";
import LeafDisc from "../../components/ui/LeafDisc";
import Screen, { ScrollBody } from "../../components/ui/Screen";
import { Stack } from "../../components/ui/Stack";
import Text from "../../components/ui/Text";
import { GUTTER, RADIUS } from "../../theme/metrics";

/** The green header with the leaf, a floating card for the children, and what comes `below` it. */
export default function WelcomeFrame({ title, about, below, footer, children }) {
  const header = (
    <GreenHeader size="form">
      <Stack gap={8} style={styles.brand}>
        <LeafDisc size={80} />
        <Text variant="title" tone="onHeader" heading={1} isCentred>
          {title}
        </Text>
        <Text tone="onHeader" isCentred>
          {about}
        </Text>
      </Stack>
    </GreenHeader>
  );

  return (
    <Screen>
      <ScrollBody size="form" header={header}>
        <Card style={styles.card}>{children}</Card>
        {below}
      </ScrollBody>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center" },
  card: { gap: GUTTER, padding: 18, borderRadius: RADIUS.sheet },
});
