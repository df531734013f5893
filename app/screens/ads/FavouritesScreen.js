import AdGrid from "#/components/ads/AdGrid";
import Screen from "#/components/ui/Screen";
import StateMessage from "#/components/ui/StateMessage";
import TopBar from "#/components/ui/TopBar";
import { useFavourites } from "#/hooks/useAds";
import { useHomeButton } from "#/hooks/useNavigationActions";
import { ADS } from "#/text/ads";

export default function FavouritesScreen() {
  const toMarket = useHomeButton("ad");
  return (
    <Screen>
      <TopBar size="wide" title={ADS.favourites.title} />
      <AdGrid
        list={useFavourites()}
        empty={<StateMessage icon="heart-outline" {...ADS.favourites.empty} action={toMarket} />}
      />
    </Screen>
  );
}
