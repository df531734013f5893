import { GUTTER } from "@tarim-agi/rules/metrics";
import { useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { FLEX } from "#/components/ui/Stacks";
import Tag from "#/components/ui/Tag";
import { PHOTOS } from "#/text/photos";

import Pages from "./Pages";
import Photo from "./Photo";
import PhotoGallery from "./PhotoGallery";

/** A carousel with a counter. A tap opens the gallery. Only the photo in view is fetched at full size. */
export default function PhotoPager({ urls, counterInset = GUTTER, style }) {
  const [index, setIndex] = useState(0);
  const [isEnlarged, setIsEnlarged] = useState(false);

  return (
    <View style={[styles.pager, style]}>
      <Pages index={index} onChange={setIndex}>
        {urls.map((url, place) => (
          <Pressable
            key={url}
            role="button"
            aria-label={PHOTOS.enlarge(place + 1)}
            onPress={() => setIsEnlarged(true)}
            style={[FLEX.share, styles.page]}
          >
            <Photo url={url} isFull={place === index} style={[FLEX.share, styles.photo]} />
          </Pressable>
        ))}
      </Pages>
      {urls.length > 1 && (
        <Tag
          tone="onScrim"
          label={`${index + 1} / ${urls.length}`}
          style={[styles.counter, { bottom: counterInset }]}
        />
      )}
      {isEnlarged && (
        <PhotoGallery urls={urls} index={index} onChange={setIndex} onClose={() => setIsEnlarged(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { overflow: "hidden" },
  // The focus ring lies inside the page and over its photo, since the pager clips whatever is outside.
  page: { outlineOffset: -8 },
  photo: { zIndex: -1 },
  counter: { position: "absolute", right: GUTTER, pointerEvents: "none" },
});
