import type {FC} from 'react';
import {View} from 'react-native';
import {splitGraphemes} from 'unicode-segmenter/grapheme';
import {hashText} from '../../domain/text';
import {AVATAR_COLORS, RADII} from '../constants/theme';
import {layoutStyles} from './layout';
import {Text} from './Text';

const getInitials = (name: string): string =>
  name
    .split(' ')
    .slice(0, 2)
    .map(word => splitGraphemes(word).next().value)
    .join('')
    .toUpperCase();

export const Avatar: FC<{name: string; size?: number}> = ({
  name,
  size = 40,
}) => {
  const backgroundColor = AVATAR_COLORS[hashText(name) % AVATAR_COLORS.length];
  return (
    <View
      aria-hidden
      style={[
        layoutStyles.center,
        {width: size, height: size, borderRadius: RADII.round, backgroundColor},
      ]}>
      <Text
        variant={size > 40 ? 'heading' : 'label'}
        color="onBrand"
        allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
};
