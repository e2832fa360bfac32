import {useId, type FC} from 'react';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {Backdrop} from './layout';

interface GradientProps {
  colors: readonly [start: string, end: string];
  opacities?: readonly [start: number, end: number];
  isDiagonal?: boolean;
}

/** Fills its parent from top to bottom. */
export const Gradient: FC<GradientProps> = ({
  colors,
  opacities = [1, 1],
  isDiagonal,
}) => {
  const id = useId();
  return (
    <Backdrop>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={isDiagonal ? 1 : 0} y2={1}>
            <Stop offset={0} stopColor={colors[0]} stopOpacity={opacities[0]} />
            <Stop offset={1} stopColor={colors[1]} stopOpacity={opacities[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </Backdrop>
  );
};
