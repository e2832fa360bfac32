import type {FC} from 'react';
import {View} from 'react-native';
import {RADII, type ColorName} from '../constants/theme';
import type {IconComponent} from './icons';
import {layoutStyles} from './layout';
import {useColors} from './theme';
import {TONES, type Tone} from './tones';

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

export const Icon: FC<IconProps> = ({
  icon: Glyph,
  size = 22,
  color = 'ink',
}) => (
  <View aria-hidden>
    <Glyph size={size} color={useColors()[color]} />
  </View>
);

interface IconTileProps extends Omit<IconProps, 'color'> {
  tone?: Tone;
}

export const IconTile: FC<IconTileProps> = ({
  icon,
  size = 40,
  tone = 'soft',
}) => {
  const {background, foreground} = TONES[tone];
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: RADII.thumbnail,
    backgroundColor: useColors()[background],
  };
  return (
    <View style={[layoutStyles.center, tileStyle]}>
      <Icon icon={icon} size={size / 2} color={foreground} />
    </View>
  );
};
