import AdCard from "#/components/ads/AdCard";
import NoPhoneNotice from "#/components/ads/NoPhoneNotice";
import Button from "#/components/ui/Button";
import { dataOf } from "#/components/ui/QueryState";
import Screen, { ScrollBody } from "#/components/ui/Screen";
import { VStack } from "#/components/ui/Stacks";
import StateMessage from "#/components/ui/StateMessage";
import TopBar from "#/components/ui/TopBar";
import { useAd } from "#/hooks/useAds";
import { useHomeButton } from "#/hooks/useNavigationActions";
import { useShare } from "#/hooks/useShare";
import { AD_EDITOR } from "#/text/adEditor";
import { sharingOf } from "#/text/ads";

import AdDetailScreen from "./AdDetailScreen";

const TEXT = AD_EDITOR.published;

export default function AdPublishedScreen({ navigation, route }) {
  const ad = dataOf(useAd(route.params.id));
  const share = useShare();
  const goToMarket = useHomeButton("ad").onPress;
  // The browser's history can lead back here when the ad is no longer on sale.
  if (ad?.status !== "active") return <AdDetailScreen route={route} />;

  return (
    <Screen>
      <TopBar size="form" title={AD_EDITOR.newTitle} />
      <ScrollBody size="form">
        <StateMessage icon="checkmark-circle" title={TEXT.title} message={TEXT.message} />
        <NoPhoneNotice />
        <AdCard ad={ad} isRow />
        <VStack gap={8}>
          <Button icon="share-social-outline" label={TEXT.share} onPress={() => share(sharingOf(ad))} />
          <Button kind="soft" label={TEXT.another} onPress={() => navigation.replace("AdEditor")} />
          <Button kind="plain" label={TEXT.market} onPress={goToMarket} />
        </VStack>
      </ScrollBody>
    </Screen>
  );
}
