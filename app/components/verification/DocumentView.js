import { RADIUS } from "@tarim-agi/rules/metrics";
import { Image } from "expo-image";
import { useState } from "react";
import { View } from "react-native";

import Zoomable from "#/components/photos/Zoomable";
import IconButton from "#/components/ui/IconButton";
import QueryState from "#/components/ui/QueryState";
import { Bone, Loading } from "#/components/ui/Skeleton";
import { HStack, VStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { usePrivateFile } from "#/hooks/usePrivateFile";
import { VERIFICATION } from "#/text/verification";
import { themedStyles } from "#/theme/ThemeProvider";

const TEXT = VERIFICATION.viewer;

/** The box of a picture that fills a frame after some quarter `turns`. */
function turnedBox({ width, height }, turns) {
  const shift = (width - height) / 2;
  const box = turns % 2 ? { width: height, height: width, left: shift, top: -shift } : { inset: 0 };
  return { position: "absolute", ...box, transform: [{ rotate: `${turns * 90}deg` }] };
}

function Page({ url, height }) {
  const styles = useStyles();
  const query = usePrivateFile(url);
  const [width, setWidth] = useState(0);
  const [turns, setTurns] = useState(0);

  if (!query.data) {
    const skeleton = (
      <Loading>
        <Bone height={height} />
      </Loading>
    );
    return <QueryState query={query} skeleton={skeleton} />;
  }
  return (
    <View
      style={[styles.frame, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Zoomable>
        <Image
          source={{ uri: query.data }}
          cachePolicy="none"
          allowDownscaling={false}
          contentFit="contain"
          accessibilityLabel={TEXT.document}
          style={turnedBox({ width, height }, turns)}
        />
      </Zoomable>
      <IconButton
        icon="refresh"
        label={TEXT.rotate}
        onPress={() => setTurns((turns + 1) % 4)}
        style={styles.rotate}
      />
    </View>
  );
}

/** The pages of a verification document at their full sharpness. They are never written to the device. */
export default function DocumentView({ pageUrls, height }) {
  const styles = useStyles();
  const [index, setIndex] = useState(0);
  const { length } = pageUrls;

  return (
    <VStack gap={8}>
      <Page key={index} url={pageUrls[index]} height={height} />
      {length > 1 && (
        <HStack gap={16} style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label={TEXT.previous}
            onPress={() => setIndex((index + length - 1) % length)}
          />
          <Text variant="small" weight="semibold" role="status">
            {TEXT.page(index + 1, length)}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={TEXT.next}
            onPress={() => setIndex((index + 1) % length)}
          />
        </HStack>
      )}
    </VStack>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { borderRadius: RADIUS.card, overflow: "hidden", backgroundColor: colors.gallery },
  rotate: { position: "absolute", left: 16, bottom: 16 },
  pager: { justifyContent: "center" },
}));
