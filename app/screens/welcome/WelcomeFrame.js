import { StyleSheet } from "react-native";

import GreenHeader from "../../components/ui/GreenHeader";
import LeafDisc from "../../components/ui/LeafDisc";
import Panel from "../../components/ui/Panel";
import Screen, { ScrollBody } from "../../components/ui/Screen";
import { VStack } from "../../components/ui/Stacks";
import Text from "../../components/ui/Text";
import { GUTTER, RADIUS } from "../../theme/metrics";

/** The green header with the leaf, a floating card for the children, and what comes `below` it. */
export default function WelcomeFrame({ title, about, below, footer, children }) {
  const header = (
    <GreenHeader size="form">
      <VStack gap={8} style={styles.brand}>
        <LeafDisc size={80} />
        <Text variant="title" tone="onHeader" heading={1} isCentred>
          {title}
        </Text>
        <Text tone="onHeader" isCentred>
          {about}
        </Text>
      </VStack>
    </GreenHeader>
  );

  return (
    <Screen>
      <ScrollBody size="form" header={header}>
        <Panel style={styles.card}>{children}</Panel>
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
