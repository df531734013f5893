import { GAP } from "@tarim-agi/rules/metrics";
import { professionOf } from "@tarim-agi/rules/serviceWording";
import { StyleSheet } from "react-native";

import Decoration from "#/components/ui/Decoration";
import { FLEX, HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { useOwnProfile } from "#/stores/session";
import { PEOPLE } from "#/text/people";
import { distanceText } from "#/text/places";

import Avatar from "./Avatar";
import VerifiedTag from "./VerifiedTag";

/** A person's photo, name and `standing`, above `children`. With `from`, a point, it tells how far away they are. */
export default function PersonSummary({ person, standing = professionOf(person), from, children }) {
  const isViewer = useOwnProfile()?.id === person.id;

  return (
    <HStack gap={GAP}>
      <Decoration>
        <Avatar person={person} />
      </Decoration>
      <VStack gap={3} fills>
        <HStack wraps style={styles.nameLine}>
          <Text weight="semibold" style={styles.name}>
            {person.displayName}
          </Text>
          {from && (
            <Text variant="small" weight="bold" tone="primary">
              {isViewer ? PEOPLE.you : distanceText(from, person)}
            </Text>
          )}
        </HStack>
        <HStack wraps gap={6} style={styles.standing}>
          <VerifiedTag person={person} />
          <Text variant="caption" tone="muted" style={FLEX.shrink}>
            {standing}
          </Text>
        </HStack>
        {children}
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  nameLine: { alignItems: "baseline", rowGap: 0 },
  name: { flex: 1, minWidth: 130 },
  standing: { rowGap: 2 },
});
