import { View } from "react-native";

import Touchable from "#/components/ui/Touchable";

/** Opens a person's page. A hidden profile has none, so its children are only shown. */
export default function PersonLink({ person, ...content }) {
  return person.isHidden ? (
    <View {...content} />
  ) : (
    <Touchable to={["BusinessPage", { id: person.id }]} {...content} />
  );
}
