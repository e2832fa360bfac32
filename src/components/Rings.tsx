import type {FC, PropsWithChildren} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Backdrop, layoutStyles} from './layout';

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
}) => {
  const center = outerSize / 2;
  const radiusStep = (outerSize - innerSize) / 2 / (colors.length - 1);
  return (
    <View
      aria-hidden
      style={[
        layoutStyles.center,
        {width: outerSize, height: outerSize},
        style,
      ]}>
      <Backdrop>
        <Svg width={outerSize} height={outerSize}>
          {colors.map((color, index) => (
            <Circle
              key={index}
              cx={center}
              cy={center}
              r={center - index * radiusStep}
              fill={color}
            />
          ))}
        </Svg>
      </Backdrop>
      <View>{children}</View>
    </View>
  );
};
