import { drawingUrlOf } from "@tarim-agi/rules/photos";
import { useState } from "react";
import { View } from "react-native";

import Picture from "#/components/photos/Picture";
import Icon from "#/components/ui/Icon";
import { fileAddress } from "#/device/serverAddress";

/** The drawing of a product, or else of a category, fitted into `style`. A leaf stands in if it cannot be fetched. */
export default function GoodsPicture({ productId, categoryId, style }) {
  const [failed, setFailed] = useState(null);
  const source = fileAddress(drawingUrlOf({ productId, categoryId }));
  return (
    <View aria-hidden style={[{ alignItems: "center", justifyContent: "center" }, style]}>
      {failed === source ? (
        <Icon name="leaf" size={24} tone="primary" />
      ) : (
        <Picture source={source} fit="contain" label="" onError={() => setFailed(source)} />
      )}
    </View>
  );
}
