import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {RADII} from '../constants/theme';
import {layoutStyles} from './layout';

interface RingsProps {
  /** Outermost first. */
  colors: readonly string[];
  outerSize: number;
  innerSize: number;
  style?: StyleProp<ViewStyle>;
}

/** Concentric discs with `children` at the centre. */
export const Rings: FC<PropsWithChildren<RingsProps>> = ({
  colors,
  outerSize,
  innerSize,
  style,
  children,
}) => (
  <View
    aria-hidden
    style={[layoutStyles.center, {width: outerSize, height: outerSize}, style]}>
    {colors.map((backgroundColor, index) => {
      const size =
        outerSize - ((outerSize - innerSize) * index) / (colors.length - 1);
      return (
        <View
          key={index}
          style={[styles.disc, {width: size, height: size, backgroundColor}]}
        />
      );
    })}
    <View>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  disc: {position: 'absolute', borderRadius: RADII.round},
});
