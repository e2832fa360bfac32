import {useState, type FC, type PropsWithChildren} from 'react';
import {View, type LayoutRectangle} from 'react-native';
import {BOOTH_PHOTO_SIZE} from '../../../domain/booth/crop';
import {createThemedStyles} from '../../components/theme';
import {RADII} from '../../constants/theme';

const ASPECT_RATIO = BOOTH_PHOTO_SIZE.width / BOOTH_PHOTO_SIZE.height;

/** The largest 3:4 frame that fits the free space. */
export const PhotoFrame: FC<PropsWithChildren> = ({children}) => {
  const styles = useStyles();
  const [frameWidth, setFrameWidth] = useState(0);
  const fitFrame = ({width, height}: LayoutRectangle) =>
    setFrameWidth(Math.min(width, height * ASPECT_RATIO));

  return (
    <View
      style={styles.container}
      onLayout={event => fitFrame(event.nativeEvent.layout)}>
      <View
        style={[
          styles.frame,
          {width: frameWidth, height: frameWidth / ASPECT_RATIO},
        ]}>
        {children}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 12,
  },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: RADII.poster,
    backgroundColor: colors.sunken,
  },
}));
