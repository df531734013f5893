import { useNavigation } from "@react-navigation/native";

import MenuSheet from "#/components/ui/MenuSheet";
import { COMMON } from "#/text/common";
import { OWN_ADS } from "#/text/ownAds";

/** The rest of what an owner can do with an ad. `actions` is a `useAdActions`. */
export default function OwnAdMenu({ ad: { id, title, status }, actions, onClose }) {
  const navigation = useNavigation();
  const rows = [
    {
      icon: "create-outline",
      label: COMMON.edit,
      onPress: () => navigation.push("AdEditor", { duzenle: id }),
    },
    status === "active" && {
      icon: "refresh",
      label: OWN_ADS.renew,
      about: OWN_ADS.renewAbout,
      onPress: () => actions.renew(id),
    },
    {
      icon: "copy-outline",
      label: OWN_ADS.duplicate,
      onPress: () => navigation.push("AdEditor", { kopya: id }),
    },
    { icon: "trash-outline", tone: "danger", label: COMMON.remove, onPress: () => actions.remove(id) },
  ];
  return <MenuSheet title={title} rows={rows} onClose={onClose} />;
}
