// One file, because each test file loads the whole app again.
import {
  pressControl,
  renderApp,
  server,
  setAppState,
} from './support/renderApp';
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  jest,
  test,
} from '@jest/globals';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Vibration} from 'react-native';
import ScreenBrightness from 'react-native-screen-brightness';
import {
  Camera,
  getCameraProps,
  useObjectOutput,
} from '../native/support/fakeVisionCamera';
import {buildProfile} from '../unit/support/builders';
import {flushPromises} from '../unit/support/timers';

const TOKEN = 'a'.repeat(21);
const POINTS = {pointsBalance: 5, lifetimePoints: 5, tier: 'standard'};

const RESPONSES = {
  issueQrToken: {token: TOKEN, shortCode: 'K7M4TX', expiresInSeconds: 90},
  scanToken: {...POINTS, scanId: 'scan', displayName: 'Theo Marsh'},
  awardPoints: {...POINTS, txnId: 'txn', points: 5},
};

beforeEach(() => {
  server.setDocument('qrTokens', {id: TOKEN, scanId: null});
  server.api.call.mockImplementation(async name => RESPONSES[name]);
});

describe('My QR', () => {
  const listBrightnessLevels = () =>
    ScreenBrightness.setBrightness.mock.calls.flat();

  beforeEach(async () => {
    ScreenBrightness.getBrightness.mockResolvedValue(0.3);
    await renderApp('qr', buildProfile());
  });

  test('restores the brightness when it closes', async () => {
    await pressControl('Close');

    expect(listBrightnessLevels()).toEqual([1, 0.3]);
  });

  test.each(['inactive', 'background'])(
    'restores the brightness when the app state is %s',
    async state => {
      await setAppState(state);

      expect(listBrightnessLevels()).toEqual([1, 0.3]);
    },
  );

  test('maximizes the brightness again in the foreground', async () => {
    await setAppState('background');
    await setAppState('active');

    expect(listBrightnessLevels()).toEqual([1, 0.3, 1]);
  });
});

describe('the scanner', () => {
  const listCallNames = () => server.api.call.mock.calls.map(([name]) => name);

  const emitFrames = value =>
    act(async () => {
      for (let frame = 0; frame < 30; frame++) {
        useObjectOutput.mock.lastCall[0].onObjectsScanned([{value}]);
      }
    });

  const awardAndScanNext = async () => {
    await emitFrames(TOKEN);
    await pressControl('5');
    await pressControl(/^Award 5/);
    // "Scan next" ignores presses that closely follow the result.
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await pressControl('Scan next');
  };

  beforeEach(() => renderApp('scan', buildProfile({role: 'staff'})));

  test('makes one call and one vibration for a code in 30 frames', async () => {
    await emitFrames(TOKEN);

    expect(listCallNames()).toEqual(['scanToken']);
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  });

  test('ignores the same code after "Scan next"', async () => {
    await awardAndScanNext();

    await emitFrames(TOKEN);

    expect(listCallNames()).toEqual(['scanToken', 'awardPoints']);
  });

  test('reads another code after "Scan next"', async () => {
    await awardAndScanNext();

    await emitFrames('b'.repeat(21));

    expect(listCallNames()).toEqual(['scanToken', 'awardPoints', 'scanToken']);
  });

  test.each(['WIFI:S:Copper;T:WPA;;', 'https://example.com/a'])(
    'makes no call for the foreign code %s',
    async value => {
      await emitFrames(value);

      expect(screen.getByText(/^Not a member.s code$/)).toBeVisible();
      expect(listCallNames()).toEqual([]);
    },
  );
});

describe('the booth camera', () => {
  beforeEach(() => renderApp('booth'));

  test('is active on its tab', () => {
    expect(getCameraProps().isActive).toBe(true);
  });

  test('is inactive in the background', async () => {
    await setAppState('background');

    expect(getCameraProps().isActive).toBe(false);
  });

  test('is inactive on another tab', async () => {
    await pressControl('Tonight', 'tab');

    expect(getCameraProps().isActive).toBe(false);
  });
});

describe('an editor with unsaved changes', () => {
  const getNativeScreen = () => screen.UNSAFE_getAllByType('RNSScreen').at(-1);

  beforeEach(async () => {
    await renderApp('manage/perks/edit', buildProfile({role: 'staff'}));
    fireEvent.changeText(screen.getByLabelText('Cost in points'), '50');
    await act(flushPromises);
  });

  test('blocks the native swipe back', () => {
    expect(getNativeScreen().props.preventNativeDismiss).toBe(true);
  });

  test('closes after a swipe back once the discard is confirmed', async () => {
    fireEvent(getNativeScreen(), 'nativeDismissCancelled', {
      nativeEvent: {dismissCount: 1},
    });

    await pressControl('Discard changes');

    expect(screen.getByText('No shows tonight')).toBeVisible();
  });
});

describe('the error boundary', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    Camera.mockImplementation(() => {
      throw new Error('Render failed');
    });
  });

  afterEach(() => {
    console.error.mockRestore();
    Camera.mockImplementation(() => null);
  });

  test('leads back to Tonight when the launch link crashes its screen', async () => {
    await renderApp('booth');

    await pressControl('Back to Tonight');

    expect(screen.getByText('No shows tonight')).toBeVisible();
  });
});
