import {jest} from '@jest/globals';
import {AppRegistry} from 'react-native';

/** Runs index.js and returns the root component that it registers. */
export const loadRootComponent = () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  const [, getComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'Houselights',
  );
  return getComponent();
};
