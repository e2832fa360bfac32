import {fireEvent, render, screen} from '@testing-library/react-native/pure';
import {Dimensions} from 'react-native';

const SAFE_AREA = {
  insets: {top: 47, right: 0, bottom: 34, left: 0},
  frame: {x: 0, y: 0, width: 390, height: 844},
};

/** Renders the app on a phone-sized screen, and reports its safe area as the system does. */
export const renderRoot = element => {
  const {width, height} = SAFE_AREA.frame;
  Dimensions.set({window: {width, height, scale: 3, fontScale: 1}});
  render(element);
  fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: SAFE_AREA,
  });
};
