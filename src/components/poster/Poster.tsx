import {memo, type FC} from 'react';
import Svg, {Path} from 'react-native-svg';
import {Backdrop} from '../layout';
import {designPoster, type PosterDesign} from './designPoster';
import {POSTER_SIZE} from './layers';

/** Leaving out the bottom makes a centred crop favour the top. */
const DEFAULT_CROP = {
  viewBox: `0 0 ${POSTER_SIZE} ${POSTER_SIZE * 0.85}`,
  preserveAspectRatio: 'xMidYMid slice',
};

export const PosterCanvas: FC<PosterDesign & {crop?: typeof DEFAULT_CROP}> = ({
  palette,
  layers,
  crop = DEFAULT_CROP,
}) => (
  <Backdrop style={{backgroundColor: palette.ground}}>
    <Svg width="100%" height="100%" {...crop}>
      {layers.map(({path, shade, ...attributes}, index) => (
        <Path
          key={index}
          {...attributes}
          d={path}
          fill={attributes.strokeWidth ? 'none' : palette[shade]}
          stroke={attributes.strokeWidth ? palette[shade] : undefined}
        />
      ))}
    </Svg>
  </Backdrop>
);

/** Generated artwork that fills its parent. */
export const Poster = memo<{name: string}>(({name}) => (
  <PosterCanvas {...designPoster(name)} />
));
