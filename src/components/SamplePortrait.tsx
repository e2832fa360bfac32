import type {FC} from 'react';
import Svg, {Path} from 'react-native-svg';
import {Gradient} from './Gradient';
import {Backdrop} from './layout';
import {PALETTES} from './poster/palettes';
import {traceCapsule, traceCircle, traceStar} from './poster/paths';

const {orchid, lagoon, brass} = PALETTES;

/** Two figures that represent a photo behind an overlay. Fills its parent. */
export const SamplePortrait: FC = () => (
  <>
    <Gradient colors={[orchid.ground, orchid.mid]} />
    <Backdrop>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 300 400"
        preserveAspectRatio="xMidYMid slice">
        <Path d={traceCapsule(130, 250, 160, 260)} fill={lagoon.mid} />
        <Path
          d={traceCircle(206, 194, 46) + traceStar(236, 70, 20)}
          fill={orchid.light}
        />
        <Path d={traceCapsule(14, 232, 170, 280)} fill={brass.bright} />
        <Path d={traceCircle(100, 170, 52)} fill={brass.mid} />
      </Svg>
    </Backdrop>
  </>
);
