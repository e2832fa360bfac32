import FastImage from '@d11/react-native-fast-image';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {RemoteImageProps} from '../services/RemoteImage';

/** The container takes `style` because FastImage's type rejects `ViewStyle`. */
export const RemoteImage = ({
  uri,
  resizeMode,
  style,
  onError,
}: RemoteImageProps): ReactElement => (
  <View style={[styles.container, style]} accessibilityIgnoresInvertColors>
    <FastImage
      source={{uri}}
      resizeMode={resizeMode}
      style={StyleSheet.absoluteFill}
      onError={() => onError()}
    />
  </View>
);

const styles = StyleSheet.create({
  container: {overflow: 'hidden'},
});
