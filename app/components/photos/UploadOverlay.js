import { View } from "react-native";

import Icon from "#/components/ui/Icon";
import Text from "#/components/ui/Text";
import { PHOTOS } from "#/text/photos";
import { themedStyles } from "#/theme/ThemeProvider";

/** Lies over a tile of `usePhotos` until it is uploaded: its progress, or that it needs another try. */
export default function UploadOverlay({ tile: { url, problem, isElsewhere, progress = 0 } }) {
  const styles = useStyles();
  if (url) return null;
  const status = isElsewhere ? PHOTOS.elsewhere : PHOTOS.progress(progress);
  return (
    <View style={[styles.overlay, problem && styles.failed]}>
      {problem && <Icon name="refresh" size={20} tone="onScrim" />}
      <Text variant="caption" weight="semibold" tone="onScrim" isCentred>
        {problem ? PHOTOS.retry : status}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  overlay: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.scrim,
  },
  failed: { backgroundColor: colors.dangerScrim },
}));
