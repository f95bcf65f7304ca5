import { useLayoutEffect, useState } from 'react';
import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import type { Size } from '@/core/geometry';
import { keptInFrame, movedBy, scaledAround, WHOLE, type Point, type Zoom } from '@/core/zoom';

const GLIDE_MS = 160;
const TAP_SCALE = 3;
/** A finger that has gone this far sideways is swiping. Up or down, it scrolls the page. */
const SLOP = 12;
/** A swipe counts if it covers this share of the frame, with the coasting that its speed promises. */
const SWIPE = { share: 0.25, coastSeconds: 0.15 };

/** Holds the zoom outside React, so that a gesture renders nothing. */
function createMotion() {
  const [scale, x, y] = [new Animated.Value(1), new Animated.Value(0), new Animated.Value(0)];
  const values = { scale, x, y };
  const keys = ['scale', 'x', 'y'] as const;
  let zoom = WHOLE;
  let fingers: Point = WHOLE;
  return {
    transform: [{ translateX: x }, { translateY: y }, { scale }],
    zoom: () => zoom,
    /** The point between the two fingers of a pinch. */
    fingers: () => fingers,
    setFingers: (point: Point) => void (fingers = point),
    jump(to: Zoom) {
      zoom = to;
      for (const key of keys) values[key].setValue(to[key]);
    },
    glide(to: Zoom, then?: () => void) {
      zoom = to;
      const timing = { duration: GLIDE_MS, useNativeDriver: false };
      Animated.parallel(
        keys.map((key) => Animated.timing(values[key], { ...timing, toValue: to[key] })),
      ).start(then);
    },
  };
}

interface Options {
  /** Names what is shown. A new one starts whole. */
  subject: string;
  frame: Size;
  /** Its size in the frame while it is whole. */
  picture: Size;
  canStep(by: -1 | 1): boolean;
  onStep?(by: -1 | 1): void;
}

/** Pinch and double tap to zoom a picture, and drag to move it. While it is whole, a swipe steps to the next. */
export function useZoom({ subject, frame, picture, canStep, onStep }: Options) {
  const [motion] = useState(createMotion);
  const [state, setState] = useState({ subject, isZoomed: false });
  if (state.subject !== subject) setState({ subject, isZoomed: false });
  useLayoutEffect(() => motion.jump(WHOLE), [motion, subject]);

  const { isZoomed } = state;
  const follow = (to: Zoom) => motion.jump(keptInFrame(to, picture, frame));
  function settle(to: Zoom): void {
    motion.glide(keptInFrame(to, picture, frame));
    setState({ subject, isZoomed: to.scale > 1 });
  }
  const toggleAt = (point: Point) => settle(isZoomed ? WHOLE : scaledAround(WHOLE, TAP_SCALE, point, frame));

  // A pinch's own focal point is measured from the page in a browser, and from the view on a phone.
  const middleOf = ({ allTouches: [a, b] }: { allTouches: Point[] }) =>
    a && b && { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
  const pinch = Gesture.Pinch()
    .onTouchesDown((event) => motion.setFingers(middleOf(event) ?? motion.fingers()))
    .onTouchesMove((event) => {
      const [from, to] = [motion.fingers(), middleOf(event)];
      if (!to) return;
      motion.setFingers(to);
      follow(movedBy(motion.zoom(), { x: to.x - from.x, y: to.y - from.y }));
    })
    .onChange(({ scaleChange }) =>
      follow(scaledAround(motion.zoom(), motion.zoom().scale * scaleChange, motion.fingers(), frame)),
    )
    .onEnd(() => settle(motion.zoom()));
  // A pinch begins late, so two fingers are claimed at once, before the page can scroll with them.
  const claim = Gesture.Pan().minPointers(2).minDistance(0);
  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .maxPointers(1)
    .minDistance(SLOP / 3)
    .onChange(({ changeX, changeY }) => follow(movedBy(motion.zoom(), { x: changeX, y: changeY })));
  const swipe = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ translationX }) => motion.jump({ ...WHOLE, x: translationX }))
    .onEnd(({ translationX, velocityX }, wasReleased) => {
      const reach = translationX + velocityX * SWIPE.coastSeconds;
      const by = reach < 0 ? 1 : -1;
      if (wasReleased && Math.abs(reach) > frame.width * SWIPE.share && canStep(by))
        motion.glide({ ...WHOLE, x: -by * frame.width }, () => onStep?.(by));
      else motion.glide(WHOLE);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(2 * SLOP)
    .onStart(toggleAt);

  return {
    gesture: Gesture.Simultaneous(
      ...[pinch, claim, drag, swipe, doubleTap].map((each) => each.runOnJS(true)),
    ),
    transform: motion.transform,
    isZoomed,
    toggle: () => toggleAt({ x: frame.width / 2, y: frame.height / 2 }),
    /** Looks half a frame further in a direction. */
    look: ({ x, y }: Point) =>
      settle(movedBy(motion.zoom(), { x: (-x * frame.width) / 2, y: (-y * frame.height) / 2 })),
  };
}
