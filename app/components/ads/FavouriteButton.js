import { useSetFavourite } from "../../hooks/useAds";
import { useWithAccount } from "../../hooks/useNavigationActions";
import { ADS } from "../../text/ads";
import IconButton from "../ui/IconButton";

export default function FavouriteButton({ ad: { id, title, isFavourite = false }, ...button }) {
  const { mutate } = useSetFavourite();
  const withAccount = useWithAccount("favori");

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
