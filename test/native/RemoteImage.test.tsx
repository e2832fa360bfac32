import './support/mockNativeLibraries';
import FastImage from '@d11/react-native-fast-image';
import {expect, jest, test} from '@jest/globals';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {RemoteImage} from '../../src/native/RemoteImage';

const IMAGE_URL = 'https://example.com/poster.jpg';

const renderImage = (onError = jest.fn()): void => {
  render(
    <RemoteImage
      uri={IMAGE_URL}
      resizeMode="contain"
      style={null}
      onError={onError}
    />,
  );
};

test('loads the URI in the requested resize mode', () => {
  renderImage();
  expect(screen.UNSAFE_getByType(FastImage).props).toMatchObject({
    source: {uri: IMAGE_URL},
    resizeMode: 'contain',
  });
});

test('reports a load error without the native event', () => {
  const onError = jest.fn();
  renderImage(onError);
  fireEvent(screen.UNSAFE_getByType(FastImage), 'error', {nativeEvent: {}});
  expect(onError).toHaveBeenCalledWith();
});
