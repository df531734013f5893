import IconButton from "#/components/ui/IconButton";
import { useSetFavourite } from "#/hooks/useAds";
import { useWithAccount } from "#/hooks/useNavigationActions";
import { useOwnProfile } from "#/stores/session";
import { ADS } from "#/text/ads";

/** The heart of an ad. Its owner sees none. */
export default function FavouriteButton({ ad: { id, ownerId, title, isFavourite = false }, ...button }) {
  const { mutate } = useSetFavourite();
  const withAccount = useWithAccount("favori");
  if (useOwnProfile()?.id === ownerId) return null;

  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavourite}
      label={ADS.favourite(title)}
      icon={isFavourite ? "heart" : "heart-outline"}
      tone={isFavourite ? "danger" : "text"}
      onPress={() => withAccount(() => mutate({ id, isFavourite: !isFavourite }))}
      {...button}
    />
  );
}
