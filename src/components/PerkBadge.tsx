import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {PerkIcon} from '../../domain/catalogue/types';
import {RADII} from '../constants/theme';
import {Icon} from './Icon';
import {
  Beer,
  DoorOpen,
  Gift,
  Music,
  ShoppingBag,
  Ticket,
  Utensils,
  type IconComponent,
} from './icons';
import {PALETTES, type Palette} from './poster/palettes';
import {Rings} from './Rings';

export const PERK_BADGES: Record<
  PerkIcon,
  {label: string; icon: IconComponent; palette: Palette}
> = {
  gift: {label: 'Gift', icon: Gift, palette: PALETTES.cherry},
  drink: {label: 'Drink', icon: Beer, palette: PALETTES.brass},
  food: {label: 'Food', icon: Utensils, palette: PALETTES.ember},
  entry: {label: 'Entry', icon: DoorOpen, palette: PALETTES.lagoon},
  merch: {label: 'Merch', icon: ShoppingBag, palette: PALETTES.midnight},
  ticket: {label: 'Ticket', icon: Ticket, palette: PALETTES.harbour},
  music: {label: 'Music', icon: Music, palette: PALETTES.orchid},
};

export const PerkBadge: FC<{icon: PerkIcon; size?: number}> = ({
  icon,
  size = 56,
}) => {
  const {icon: glyph, palette} = PERK_BADGES[icon];
  return (
    <View style={[styles.badge, {backgroundColor: palette.mid}]}>
      <Rings
        colors={[palette.bright, palette.light]}
        outerSize={size}
        innerSize={size * 0.74}>
        <Icon icon={glyph} size={size * 0.42} color="onBrand" />
      </Rings>
    </View>
  );
};

const styles = StyleSheet.create({badge: {borderRadius: RADII.thumbnail}});
