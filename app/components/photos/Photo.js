import { thumbUrlOf } from "@tarim-agi/rules/photos";
import { View } from "react-native";

import Icon from "#/components/ui/Icon";
import { fileAddress } from "#/device/serverAddress";
import { themedStyles } from "#/theme/ThemeProvider";

import RetryingPicture from "./RetryingPicture";

/** An uploaded photo by its `url`, small unless `isFull`; or a local one by its `uri`; or a leaf for none. */
export default function Photo({ url, uri, isFull, isZoomable, label = "", fit = "cover", style }) {
  const styles = useStyles();
  const small = url && fileAddress(thumbUrlOf(url));
  const source = uri ?? (isFull && url ? fileAddress(url) : small);

  return (
    <View style={[styles.frame, !source && styles.blank, style]}>
      {source ? (
        <RetryingPicture
          source={source}
          placeholder={isFull ? small : undefined}
          {...{ fit, label, isZoomable }}
        />
      ) : (
        <Icon name="leaf" size={36} tone="primary" style={styles.leaf} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden", backgroundColor: colors.well },
  blank: { backgroundColor: colors.tint },
  leaf: { opacity: 0.45 },
}));
