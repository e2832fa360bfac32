import type {FC} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {LIGHT_COLORS} from '../constants/theme';

const {brand, cream, ink} = LIGHT_COLORS;

/** The artwork of src/assets/logo.svg. */
export const Logo: FC<{size: number}> = ({size}) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={23} fill={brand} />
      <G transform="translate(2 1)">
        <Path
          d="M30.9 80.8L26.9 86M21.7 65.3L15.3 66.2M26.2 47.9L21 43.9M41.7 38.7L40.8 32.3"
          stroke={cream}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Circle
          cx={45}
          cy={62}
          r={14.5}
          fill={cream}
          stroke={ink}
          strokeWidth={7}
        />
        <Path
          d="M56 62V19a3.5 3.5 0 0 1 6.6-1.6C66 25 81 27 81 42c0 4-1 7.5-3 10.5-1 1.4-2.8 0.7-2.7-1C76 42 70 38.5 63 37V62Z"
          fill={ink}
        />
      </G>
    </Svg>
  </View>
);
