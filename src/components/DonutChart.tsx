import {arc, pie} from 'd3-shape';
import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Backdrop, layoutStyles} from './layout';
import {useColors} from './theme';

const SEGMENT_GAP_RADIANS = 0.04;

interface Segment {
  value: number;
  color: string;
}

interface DonutChartProps {
  size: number;
  ringWidth: number;
  segments: readonly Segment[];
}

/** Decorative: `children`, at its centre, and a legend carry the figures. */
export const DonutChart: FC<PropsWithChildren<DonutChartProps>> = ({
  size,
  ringWidth,
  segments,
  children,
}) => {
  const emptyRing = [{value: 1, color: useColors().line}];
  const nonEmptySegments = segments.filter(segment => segment.value > 0);
  const slices = pie<Segment>()
    .value(segment => segment.value)
    .sort(null)
    .padAngle(SEGMENT_GAP_RADIANS)(
    nonEmptySegments.length > 0 ? nonEmptySegments : emptyRing,
  );
  const radii = {outerRadius: size / 2, innerRadius: size / 2 - ringWidth};

  return (
    <View style={[layoutStyles.center, {width: size, height: size}]}>
      <Backdrop>
        <Svg
          width={size}
          height={size}
          viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
          {slices.map(slice => (
            <Path
              key={slice.data.color}
              d={arc()({...slice, ...radii}) ?? ''}
              fill={slice.data.color}
            />
          ))}
        </Svg>
      </Backdrop>
      {children}
    </View>
  );
};
