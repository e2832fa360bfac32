import type {FC} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type FlexStyle,
  type ViewProps,
} from 'react-native';

interface FlexProps extends ViewProps {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes an equal share of the parent's free space. */
  fill?: boolean;
}

export const Column: FC<FlexProps> = ({
  gap,
  align,
  justify,
  fill,
  style,
  ...viewProps
}) => (
  <View
    {...viewProps}
    style={[
      {gap, alignItems: align, justifyContent: justify},
      fill && layoutStyles.fill,
      style,
    ]}
  />
);

export const Row: FC<FlexProps & {wrap?: boolean}> = ({
  align = 'center',
  wrap,
  style,
  ...flexProps
}) => (
  <Column
    {...flexProps}
    align={align}
    style={[layoutStyles.row, wrap && layoutStyles.wrap, style]}
  />
);

/** Decoration that fills its parent, ignored by touches and screen readers. */
export const Backdrop: FC<ViewProps> = ({style, ...viewProps}) => (
  <View
    aria-hidden
    {...viewProps}
    style={[StyleSheet.absoluteFill, layoutStyles.backdrop, style]}
  />
);

interface Breakpoints {
  /** A small phone, or any phone with large text. */
  isNarrow: boolean;
  isShort: boolean;
  isWide: boolean;
  /** Wide enough for a list beside its detail. */
  isSplit: boolean;
}

export const useBreakpoints = (): Breakpoints => {
  const {width, height, fontScale} = useWindowDimensions();
  return {
    isNarrow: width / fontScale < 350,
    isShort: height < 700,
    isWide: width >= 600,
    isSplit: width >= 720,
  };
};

export const layoutStyles = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
  center: {alignItems: 'center', justifyContent: 'center'},
  backdrop: {pointerEvents: 'none', overflow: 'hidden'},
});
