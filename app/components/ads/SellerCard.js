import { TYPE_NAMES } from "@tarim-agi/rules/wording";
import { StyleSheet, View } from "react-native";

import Avatar from "#/components/people/Avatar";
import BadgeButton from "#/components/people/BadgeButton";
import FollowButton from "#/components/people/FollowButton";
import PersonLink from "#/components/people/PersonLink";
import Panel from "#/components/ui/Panel";
import { VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { useSellerFigures } from "#/hooks/useProfile";
import { ADS } from "#/text/ads";

export default function SellerCard({ seller }) {
  const figures = useSellerFigures(seller.isHidden ? null : seller.id);

  return (
    <Panel style={styles.card}>
      <PersonLink person={seller} style={styles.person}>
        <Avatar person={seller} size={46} />
        <VStack gap={2} fills>
          <Text weight="semibold">{seller.displayName}</Text>
          <Text variant="caption" tone="muted">
            {[TYPE_NAMES[seller.type], ...(figures ? ADS.detail.sellerFigures(figures) : [])].join(" · ")}
          </Text>
        </VStack>
      </PersonLink>
      {!seller.isHidden && <FollowButton profileId={seller.id} isSmall />}
      {seller.verified && (
        <View style={styles.badge}>
          <BadgeButton person={seller} showsProfession />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8, padding: 12 },
  badge: { width: "100%" },
  person: { flex: 1, minWidth: 170, flexDirection: "row", alignItems: "center", gap: 10 },
});
