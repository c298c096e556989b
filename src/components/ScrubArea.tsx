import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

interface ScrubAreaProps extends Omit<ViewProps, 'onLayout'> {
  /** Receives the finger's position along the width, from 0 to 1. */
  onScrub(fraction: number): void;
  onScrubEnd?(fraction: number): void;
}

/** A drag scrubs once it has moved this far sideways, unless it first moved far enough vertically to scroll. */
const HORIZONTAL_THRESHOLD = 4;
const VERTICAL_THRESHOLD = 12;

/** Reports taps and horizontal drags across its children. */
export function ScrubArea({ onScrub, onScrubEnd, ...viewProps }: ScrubAreaProps) {
  const [width, setWidth] = useState(1);
  const toFraction = (x: number) => clamp(x / width, 0, 1);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-HORIZONTAL_THRESHOLD, HORIZONTAL_THRESHOLD])
    .failOffsetY([-VERTICAL_THRESHOLD, VERTICAL_THRESHOLD])
    .onUpdate(({ x }) => onScrub(toFraction(x)))
    .onEnd(({ x }) => onScrubEnd?.(toFraction(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(VERTICAL_THRESHOLD)
    .onStart(({ x }) => {
      onScrub(toFraction(x));
      onScrubEnd?.(toFraction(x));
    });

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(Math.max(nativeEvent.layout.width, 1))}
        {...viewProps}
      />
    </GestureDetector>
  );
}
