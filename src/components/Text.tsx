import type {FC} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {TYPOGRAPHY, type ColorName} from '../constants/theme';
import {useColors} from './theme';

export type TextVariant = keyof typeof TYPOGRAPHY;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export const Text: FC<TextProps> = ({
  variant = 'body',
  color = 'ink',
  align,
  style,
  ...textProps
}) => (
  <NativeText
    // Display sizes are already large, and would not fit a phone if doubled.
    maxFontSizeMultiplier={TYPOGRAPHY[variant].fontSize >= 24 ? 1.2 : 2}
    {...textProps}
    style={[
      TYPOGRAPHY[variant],
      {color: useColors()[color], textAlign: align},
      style,
    ]}
  />
);
