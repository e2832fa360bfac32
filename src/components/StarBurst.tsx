import type {FC} from 'react';
import {Animated, StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {ColorName} from '../constants/theme';
import {Backdrop} from './layout';
import {useEntranceProgress, useIsMotionReduced} from './motion';
import {traceStar} from './poster/paths';
import {useColors} from './theme';

const BURST_DURATION_MS = 600;

const LARGE_STARS = [
  traceStar(28, 34, 16),
  traceStar(322, 22, 13),
  traceStar(296, 72, 17),
].join('');
const SMALL_STARS = [
  traceStar(88, 14, 8),
  traceStar(62, 80, 9),
  traceStar(256, 12, 7),
].join('');

/** One burst of stars around the centre of its parent. */
export const StarBurst: FC<{colors: readonly [ColorName, ColorName]}> = ({
  colors: [largeColor, smallColor],
}) => {
  const colors = useColors();
  const progress = useEntranceProgress(BURST_DURATION_MS);
  const transform = useIsMotionReduced() ? [] : [{scale: progress}];
  return (
    <Backdrop>
      <Animated.View
        style={[StyleSheet.absoluteFill, {opacity: progress, transform}]}>
        <Svg width="100%" height="100%" viewBox="0 0 350 100">
          <Path d={LARGE_STARS} fill={colors[largeColor]} />
          <Path d={SMALL_STARS} fill={colors[smallColor]} />
        </Svg>
      </Animated.View>
    </Backdrop>
  );
};
