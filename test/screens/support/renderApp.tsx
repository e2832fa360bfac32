// Renders the app with the phone's own adapters, over a fake server and clock.
import '../../native/support/mockNativeLibraries';
import {beforeEach, jest} from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, Linking} from 'react-native';
import {App} from '../../../App';
import {APP_LINK_PREFIX} from '../../../domain/links';
import {createApi} from '../../../src/api/createApi';
import {createDeviceServices} from '../../../src/native/deviceServices';
import {writeRecord} from '../../../src/db/records';
import {renderRoot} from '../../native/support/renderRoot';
import {createFakeServer} from '../../unit/support/fakeServer';
import {flushPromises, installFakeTimers} from '../../unit/support/timers';

jest.mock('../../../src/api/createApi', () => ({createApi: jest.fn()}));

export let server;

installFakeTimers();

beforeEach(async () => {
  jest.clearAllMocks();
  server = createFakeServer();
  createApi.mockReturnValue(server.api);
  await AsyncStorage.clear();
});

/** Launches the app from a link to `path`. A null `profile` is a guest. */
export const renderApp = async (path, profile = null) => {
  if (profile) {
    await writeRecord(AsyncStorage, 'account/profile', profile);
  }
  Linking.getInitialURL.mockResolvedValue(APP_LINK_PREFIX + path);
  renderRoot(
    <App services={{...createDeviceServices(), media: null, push: null}} />,
  );
  await act(flushPromises);
};

export const setAppState = state =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    ),
  );

export const pressControl = async (name, role = 'button') => {
  fireEvent.press(screen.getByRole(role, {name}));
  await act(flushPromises);
};
