import '../native/support/mockNativeLibraries';
import {closeTransport} from './support/emulatorTransport';
import {execFileSync} from 'node:child_process';
import {
  afterAll,
  afterEach,
  beforeAll,
  describe,
  expect,
  jest,
  test,
} from '@jest/globals';
import {
  act,
  cleanup,
  configure,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import {deleteApp, getApp} from 'firebase/app';
import {getAuth, signInWithEmailAndPassword} from 'firebase/auth';
import {TEST_LOGINS, TEST_PASSWORD} from '../../dev/logins';
import {TabBar} from '../../src/navigation/TabBar';
import {Tabs} from '../../src/navigation/Tabs';
import {renderRoot} from '../native/support/renderRoot';
import {loadRootComponent} from './support/loadRootComponent';
import {findStringsOutsideText, getVisibleText} from './support/renderedText';
import {ROUTE_CASES} from './support/routeCases';

jest.mock('../../firebase.config.json', () => ({
  apiKey: 'emulator',
  projectId: require('../../dev/stackSettings').PROJECT_ID,
}));

const consoleSpies = [
  jest.spyOn(console, 'error'),
  jest.spyOn(console, 'warn'),
];

/** With a cold Jest cache, the setup also transforms the whole app. */
const SETUP_TIMEOUT_MS = 180_000;

let navigation;

const openRoute = (name, params) =>
  act(async () => {
    navigation.popTo('Tabs');
    // Copied, because React Navigation applies a nested params object only once.
    navigation.navigate(name, params && {...params});
  });

const signIn = async (role, roleRouteName) => {
  await signInWithEmailAndPassword(
    getAuth(),
    TEST_LOGINS[role].email,
    TEST_PASSWORD,
  );
  await waitFor(() =>
    expect(navigation.getState().routeNames).toContain(roleRouteName),
  );
};

beforeAll(async () => {
  execFileSync(process.execPath, [
    '--import=tsx',
    require.resolve('./support/seedBackend'),
  ]);
  // Server responses arrive at any time, so updates cannot all be inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  configure({asyncUtilTimeout: 30_000});
  const RootComponent = loadRootComponent();
  renderRoot(<RootComponent />);
  navigation = await waitFor(
    () => screen.UNSAFE_getByType(Tabs).props.navigation,
  );
}, SETUP_TIMEOUT_MS);

afterEach(() => consoleSpies.forEach(spy => spy.mockClear()));

afterAll(async () => {
  cleanup();
  await deleteApp(getApp());
  closeTransport();
});

test('the text of a covered screen does not count as visible', async () => {
  await openRoute('Licences');

  expect(getVisibleText()).not.toContain('Tonight');
});

describe.each([
  ['guest', async () => {}],
  ['member', () => signIn('member', 'MyQr')],
  ['staff', () => signIn('staff', 'Scanner')],
])('as %s', (role, assumeRole) => {
  beforeAll(assumeRole);

  test('the routes and tabs are exactly those with a test case', () => {
    const tabNames = screen.UNSAFE_getByType(TabBar).props.state.routeNames;
    const testedNames = ROUTE_CASES[role].flatMap(([name, params]) => [
      name,
      params?.screen ?? name,
    ]);

    expect(new Set([...navigation.getState().routeNames, ...tabNames])).toEqual(
      new Set(testedNames),
    );
  });

  test.each(ROUTE_CASES[role])(
    '%s %j shows "%s"',
    async (name, params, expectedText) => {
      await openRoute(name, params);

      await waitFor(() => expect(getVisibleText()).toContain(expectedText));
      expect(findStringsOutsideText()).toEqual([]);
      expect(consoleSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
    },
  );
});
