import IconButton from "#/components/ui/IconButton";
import { useSetFavourite } from "#/hooks/useAds";
import { useWithAccount } from "#/hooks/useNavigationActions";
import { useOwnProfile, useSession } from "#/stores/session";
import { ADS } from "#/text/ads";

/** The heart of an ad. Its owner sees none, unless there is one to remove. */
export default function FavouriteButton({ ad: { id, ownerId, title, isFavourite = false }, ...button }) {
  const { mutate } = useSetFavourite();
  const withAccount = useWithAccount("favori");
  if (useOwnProfile()?.id === ownerId && !isFavourite) return null;

  function toggle() {
    // A visitor may turn out to be the owner.
    if (isFavourite || useSession.getState().profile.id !== ownerId)
      mutate({ id, isFavourite: !isFavourite });
  }

  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavourite}
      label={ADS.favourite(title)}
      icon={isFavourite ? "heart" : "heart-outline"}
      tone={isFavourite ? "danger" : "text"}
      onPress={() => withAccount(toggle)}
      {...button}
    />
  );
}
