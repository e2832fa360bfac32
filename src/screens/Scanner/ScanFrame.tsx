import type {FC} from 'react';
import {ActivityIndicator, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Column, layoutStyles, Row} from '../../components/layout';
import {Text} from '../../components/Text';
import {createThemedStyles, useColors} from '../../components/theme';
import {useScreenReaderMessage} from '../../components/useScreenReaderMessage';
import {GUTTER, RADII} from '../../constants/theme';

const CORNER_PATH = 'M3 58V31A28 28 0 0 1 31 3H58';

export const ScanFrame: FC<{hint: string; isBusy: boolean}> = ({
  hint,
  isBusy,
}) => {
  const styles = useStyles();
  const {brand} = useColors();
  useScreenReaderMessage(hint);
  return (
    <Column
      fill
      gap={16}
      align="center"
      justify="center"
      style={styles.container}>
      <View aria-hidden style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 290 290">
          {[0, 90, 180, 270].map(angle => (
            <Path
              key={angle}
              d={CORNER_PATH}
              transform={`rotate(${angle} 145 145)`}
              fill="none"
              stroke={brand}
              strokeWidth={6}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </View>
      <Row gap={8} style={styles.hint}>
        {isBusy && <ActivityIndicator aria-hidden color={brand} />}
        <Text variant="strong" align="center" style={layoutStyles.shrink}>
          {hint}
        </Text>
      </Row>
    </Column>
  );
};

const useStyles = createThemedStyles(colors => ({
  container: {paddingHorizontal: GUTTER, paddingVertical: 12},
  frame: {flexShrink: 1, width: '100%', height: 290},
  hint: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.card,
    backgroundColor: colors.backdrop,
  },
}));
