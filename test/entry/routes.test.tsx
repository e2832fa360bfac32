import '../native/support/mockNativeLibraries';
import './support/emulatorTransport';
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
import {QueryClientProvider} from '@tanstack/react-query';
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

const getNavigation = () => screen.UNSAFE_getByType(Tabs).props.navigation;

const openRoute = (name, params) =>
  act(async () => {
    getNavigation().popTo('Tabs');
    // Copied, because React Navigation applies a nested params object only once.
    getNavigation().navigate(name, params && {...params});
  });

const signIn = async (role, roleRouteName) => {
  await signInWithEmailAndPassword(
    getAuth(),
    TEST_LOGINS[role].email,
    TEST_PASSWORD,
  );
  await waitFor(() =>
    expect(getNavigation().getState().routeNames).toContain(roleRouteName),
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
  await waitFor(getNavigation);
});

afterEach(() => consoleSpies.forEach(spy => spy.mockClear()));

afterAll(async () => {
  const {client} = screen.UNSAFE_getByType(QueryClientProvider).props;
  cleanup();
  // Cached queries hold garbage-collection timers.
  client.clear();
  await deleteApp(getApp());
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

    expect(
      new Set([...getNavigation().getState().routeNames, ...tabNames]),
    ).toEqual(new Set(testedNames));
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
