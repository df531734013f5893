import { useIsFocused } from "@react-navigation/native";
import { useEffect, useId, useState } from "react";
import { create } from "zustand";

const useHeights = create(() => ({}));

/** How much of the window's bottom the bars and buttons in sight take, one above the other. */
export const useBottomTaken = () =>
  useHeights((heights) => Object.values(heights).reduce((sum, height) => sum + height, 0));

/** The `onLayout` of something at a screen's bottom that a toast must not cover. `margin` lies beneath it. */
export function useToastClearance(margin = 0) {
  const id = useId();
  const isInSight = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isInSight) return undefined;
    useHeights.setState({ [id]: height + margin });
    return () => useHeights.setState(({ [id]: _gone, ...others }) => others, true);
  }, [id, isInSight, height, margin]);

  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}
