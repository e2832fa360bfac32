import {useEffect, useRef, useState} from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  Platform,
  type ViewStyle,
} from 'react-native';
import {create} from 'zustand';

export const HAS_NATIVE_DRIVER =
  Platform.OS === 'ios' || Platform.OS === 'android';

const RISE_DURATION_MS = 280;
const COUNT_DURATION_MS = 600;
const EASING = Easing.out(Easing.cubic);

export const useIsMotionReduced = create<boolean>(setState => {
  AccessibilityInfo.isReduceMotionEnabled().then(isEnabled =>
    setState(isEnabled),
  );
  AccessibilityInfo.addEventListener('reduceMotionChanged', isEnabled =>
    setState(isEnabled),
  );
  return false;
});

/** Runs from 0 to 1 once, on mount. */
export const useEntranceProgress = (duration: number): Animated.Value => {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration,
      easing: EASING,
      useNativeDriver: HAS_NATIVE_DRIVER,
    });
    animation.start();
    return animation.stop;
  }, [progress, duration]);
  return progress;
};

type AnimatedStyle = Animated.WithAnimatedObject<ViewStyle>;

/** A sheet's entrance: the panel rises, or fades with Reduce Motion on. */
export const useRiseStyle = (): {
  panel: AnimatedStyle;
  backdrop: AnimatedStyle;
} => {
  const progress = useEntranceProgress(RISE_DURATION_MS);
  const [translateY] = useState(() =>
    progress.interpolate({inputRange: [0, 1], outputRange: [400, 0]}),
  );
  const fade = {opacity: progress};
  return {
    backdrop: fade,
    panel: useIsMotionReduced() ? fade : {transform: [{translateY}]},
  };
};

/** Counts from `initialValue` to `target`, and on to each later target. */
export const useAnimatedCount = (
  target: number,
  initialValue = target,
): number => {
  const isMotionReduced = useIsMotionReduced();
  const [count, setCount] = useState(initialValue);
  const countRef = useRef(initialValue);

  useEffect(() => {
    if (isMotionReduced || countRef.current === target) {
      return undefined;
    }
    const value = new Animated.Value(countRef.current);
    value.addListener(state => {
      countRef.current = Math.round(state.value);
      setCount(countRef.current);
    });
    const animation = Animated.timing(value, {
      toValue: target,
      duration: COUNT_DURATION_MS,
      easing: EASING,
      useNativeDriver: false,
    });
    animation.start();
    return animation.stop;
  }, [target, isMotionReduced]);

  return isMotionReduced ? target : count;
};
