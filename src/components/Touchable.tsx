import {useState, type FC, type ReactNode} from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {HAS_NATIVE_DRIVER, useIsMotionReduced} from './motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps
  extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A pressable area that springs down, or fades with Reduce Motion on. */
export const Touchable: FC<TouchableProps> = ({style, ...pressableProps}) => {
  const isMotionReduced = useIsMotionReduced();
  const [feedback] = useState(() => new Animated.Value(1));

  const animateTo = (toValue: number) =>
    Animated.spring(feedback, {
      toValue,
      speed: 40,
      useNativeDriver: HAS_NATIVE_DRIVER,
    }).start();

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => animateTo(isMotionReduced ? 0.7 : 0.97)}
      onPressOut={() => animateTo(1)}
      style={[
        style,
        isMotionReduced
          ? {opacity: feedback}
          : {transform: [{scale: feedback}]},
      ]}
    />
  );
};
