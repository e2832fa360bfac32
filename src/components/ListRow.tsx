import type {FC, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card, type CardProps} from './Card';
import {Icon, IconTile} from './Icon';
import {ChevronRight, type IconComponent} from './icons';
import {Column} from './layout';
import {Text} from './Text';

export interface ListRowProps extends CardProps {
  title: string;
  overline?: string;
  subtitle?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  /** The most lines for the title and for the subtitle. 0 is unlimited. */
  maxLineCount?: number;
}

export const ListRow: FC<ListRowProps> = ({
  title,
  overline,
  subtitle,
  icon,
  leading,
  trailing,
  maxLineCount = 2,
  children,
  style,
  ...cardProps
}) => (
  <Card
    {...cardProps}
    style={[styles.row, cardProps.variant !== 'flat' && styles.padded, style]}>
    {icon ? <IconTile icon={icon} /> : leading}
    <Column fill>
      {overline ? (
        <Text variant="overline" color="brandText">
          {overline}
        </Text>
      ) : null}
      <Text
        variant={overline ? 'heading' : 'strong'}
        numberOfLines={maxLineCount}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" color="muted" numberOfLines={maxLineCount}>
          {subtitle}
        </Text>
      ) : null}
      {children}
    </Column>
    {trailing ??
      (cardProps.onPress && (
        <Icon icon={ChevronRight} size={20} color="muted" />
      ))}
  </Card>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52},
  padded: {padding: 11},
});
