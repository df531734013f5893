import { useEffect, useRef } from "react";
import { View } from "react-native";
import PagerView from "react-native-pager-view";

import { FLEX } from "#/components/ui/Stacks";

/** Its children as pages to swipe through. `index` is the one in view. */
export default function Pages({ index, onChange, isLocked, children }) {
  const pager = useRef(null);
  const initialPage = useRef(index).current;
  useEffect(() => pager.current.setPage(index), [index]);

  return (
    <PagerView
      ref={pager}
      initialPage={initialPage}
      scrollEnabled={!isLocked}
      onPageSelected={({ nativeEvent }) => onChange(nativeEvent.position)}
      style={FLEX.share}
    >
      {children.map((page) => (
        <View key={page.key} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}
