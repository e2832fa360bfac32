import type {StyleProp, ViewStyle} from 'react-native';

/** Props of a disk-cached image view. Its parent carries the accessible label. */
export interface RemoteImageProps {
  uri: string;
  resizeMode: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
  onError(): void;
}
