import { Image } from "expo-image";
import { View } from "react-native";

import Zoomable from "#/components/photos/Zoomable";
import QueryState from "#/components/ui/QueryState";
import { Bone, Loading } from "#/components/ui/Skeleton";
import { FLEX } from "#/components/ui/Stacks";
import { usePrivateFile } from "#/hooks/usePrivateFile";
import { MODERATION } from "#/text/moderation";
import { RADIUS } from "#/theme/metrics";
import { themedStyles } from "#/theme/ThemeProvider";

/** A verification document at its full sharpness. It is never written to the device. */
export default function DocumentView({ url, height }) {
  const styles = useStyles();
  const query = usePrivateFile(url);

  if (!query.data) {
    const skeleton = (
      <Loading>
        <Bone height={height} />
      </Loading>
    );
    return <QueryState query={query} skeleton={skeleton} />;
  }
  return (
    <View style={[styles.frame, { height }]}>
      <Zoomable>
        <Image
          source={{ uri: query.data }}
          cachePolicy="none"
          allowDownscaling={false}
          contentFit="contain"
          accessibilityLabel={MODERATION.verification.document}
          style={FLEX.share}
        />
      </Zoomable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { borderRadius: RADIUS.card, overflow: "hidden", backgroundColor: colors.gallery },
}));
