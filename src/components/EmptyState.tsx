import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {MAX_WIDTHS} from '../constants/theme';
import {Button, type ButtonProps} from './Button';
import {Icon} from './Icon';
import type {IconComponent} from './icons';
import {Backdrop, Column, useBreakpoints} from './layout';
import {traceStar} from './poster/paths';
import {Rings} from './Rings';
import {Text} from './Text';
import {useColors} from './theme';

export interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;
}

export const EmptyState: FC<PropsWithChildren<EmptyStateProps>> = ({
  icon,
  title,
  message,
  action,
  children,
}) => {
  const colors = useColors();
  const size = useBreakpoints().isShort ? 96 : 128;
  return (
    <Column gap={8} style={styles.container}>
      <View style={styles.picture}>
        <Rings
          colors={[colors.tint, `${colors.brand}33`, colors.brand]}
          outerSize={size}
          innerSize={size / 2}>
          <Icon icon={icon} size={size / 4} color="onBrand" />
        </Rings>
        <Backdrop>
          <Svg width={size} height={size} viewBox="0 0 100 100">
            <Path
              d={traceStar(84, 20, 7) + traceStar(15, 76, 4.5)}
              fill={colors.brandText}
            />
          </Svg>
        </Backdrop>
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
      {action && <Button {...action} tone="soft" style={styles.action} />}
      {children && (
        <Column gap={12} style={styles.extra}>
          {children}
        </Column>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: MAX_WIDTHS.sheet,
    alignSelf: 'center',
    paddingVertical: 12,
  },
  picture: {alignSelf: 'center', marginBottom: 4},
  action: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginTop: 8,
    paddingHorizontal: 24,
  },
  extra: {marginTop: 12},
});
