import { useRef, useState } from "react";

import { confined, fromScreen } from "./viewport";

// A finger that moves less than this is tapping.
const SLOP = 6;

/** Where the fingers are, and how far apart. A mouse counts as one finger. */
function gripOf({ nativeEvent: { touches } }) {
  const [first, second = first] = touches;
  return {
    fingers: touches.length,
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/**
 * Dragging, pinching and tapping for the drawn map. `movingView` is the view under the fingers,
 * which `onMove` gets when they lift.
 */
export function useMapGestures({ view, frame, onMove, onTap }) {
  const [movingView, setMovingView] = useState(null);
  const gesture = useRef({});

  const hasLeftStart = (grip, { start }) =>
    grip.fingers > 1 || Math.hypot(grip.x - start.x, grip.y - start.y) > SLOP;

  function follow(event) {
    const grip = gripOf(event);
    const { last, moved } = gesture.current;
    if (!moved && !hasLeftStart(grip, gesture.current)) return;

    const from = moved ?? view;
    // A finger that lands or lifts shifts the grip, which is no movement.
    const before = grip.fingers === last.fingers ? last : grip;
    const centre = { x: frame.width / 2 + before.x - grip.x, y: frame.height / 2 + before.y - grip.y };
    const zoom = from.zoom + (before.spread && grip.spread ? Math.log2(grip.spread / before.spread) : 0);
    const next = confined({ ...fromScreen(centre, from, frame), zoom });
    Object.assign(gesture.current, { last: grip, moved: next });
    setMovingView(next);
  }

  function settle() {
    if (gesture.current.moved) onMove(gesture.current.moved);
    gesture.current = {};
    setMovingView(null);
  }

  const handlers = {
    onStartShouldSetResponderCapture(event) {
      const grip = gripOf(event);
      if (grip.fingers === 1) gesture.current = { start: grip, last: grip };
      return false;
    },
    onStartShouldSetResponder: () => true,
    // Takes over a drag that began on a pin.
    onMoveShouldSetResponder: (event) =>
      Boolean(gesture.current.start) && hasLeftStart(gripOf(event), gesture.current),
    onResponderMove: (event) => gesture.current.start && follow(event),
    onResponderRelease({ nativeEvent: { locationX: x, locationY: y } }) {
      if (!gesture.current.moved) onTap(fromScreen({ x, y }, view, frame));
      settle();
    },
    onResponderTerminate: settle,
  };

  return { movingView, handlers };
}
