import { GAP, GUTTER } from "@tarim-agi/rules/metrics";
import { useState } from "react";
import { View } from "react-native";

import IconButton from "#/components/ui/IconButton";
import Overlay from "#/components/ui/Overlay";
import { HStack } from "#/components/ui/Stacks";
import Text from "#/components/ui/Text";
import { useWindowInsets } from "#/hooks/useWindowInsets";
import { COMMON } from "#/text/common";
import { PHOTOS } from "#/text/photos";
import { themedStyles } from "#/theme/ThemeProvider";

import Pages from "./Pages";
import Photo from "./Photo";
import Zoomable from "./Zoomable";

/** Uploaded photos on the whole screen, uncropped. */
export default function PhotoGallery({ urls, index, onChange, onClose }) {
  const styles = useStyles();
  const { top, bottom } = useWindowInsets();
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <Overlay label={PHOTOS.label} onClose={onClose}>
      <View style={[styles.gallery, { paddingTop: top, paddingBottom: bottom }]}>
        <Pages index={index} onChange={onChange} isLocked={isZoomed}>
          {urls.map((url, place) => (
            <Zoomable key={url} onZoomChange={setIsZoomed}>
              <Photo
                url={url}
                isFull={place === index}
                isZoomable
                fit="contain"
                label={PHOTOS.numbered(place + 1)}
                style={styles.photo}
              />
            </Zoomable>
          ))}
        </Pages>
        <HStack isSpread style={styles.bar}>
          <Text weight="semibold" tone="onScrim">{`${index + 1} / ${urls.length}`}</Text>
          <IconButton icon="close" label={COMMON.close} onPress={onClose} />
        </HStack>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  // The bar is drawn on top but comes last, so that the first focus is where the arrow keys work.
  gallery: { flex: 1, flexDirection: "column-reverse", backgroundColor: colors.gallery },
  bar: { paddingHorizontal: GUTTER, paddingVertical: GAP },
  photo: { flex: 1, backgroundColor: colors.gallery },
}));
