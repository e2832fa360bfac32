import type {FC, PropsWithChildren} from 'react';
import {View, type ViewProps} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

const MIN_SWIPE_DISTANCE = 40;

interface SwipeAreaProps extends Pick<ViewProps, 'style'> {
  /** `offset` is 1 for a swipe to the left, which asks for the next item. */
  onSwipe(offset: -1 | 1): void;
}

/** Detects horizontal swipes, and leaves vertical drags to a parent scroll view. */
export const SwipeArea: FC<PropsWithChildren<SwipeAreaProps>> = ({
  onSwipe,
  style,
  children,
}) => {
  const gesture = usePanGesture({
    activeOffsetX: [-16, 16],
    failOffsetY: [-16, 16],
    onDeactivate: ({translationX, canceled}) => {
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? 1 : -1);
      }
    },
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={style}>{children}</View>
    </GestureDetector>
  );
};
