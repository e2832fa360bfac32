// Gives each test the real runtime and stores, over a fake server, phone and clock.
import {afterEach, beforeEach, jest} from '@jest/globals';
import {AppState} from 'react-native';
import {createApi} from '../../../src/api/createApi';
import {createRuntime} from '../../../src/sync/createRuntime';
import {buildProfile} from './builders';
import {createFakeServer} from './fakeServer';
import {createFakeServices} from './fakeServices';
import {flushPromises, installFakeTimers} from './timers';

jest.mock('../../../src/api/createApi', () => ({createApi: jest.fn()}));
jest.mock('react-native', () => ({
  AppState: {addEventListener: jest.fn(() => ({remove: () => {}}))},
}));

export let server;
export let services;
export let runtime;
export let stopRuntime = () => {};

installFakeTimers();

beforeEach(() => {
  server = createFakeServer();
  services = createFakeServices();
  createApi.mockReturnValue(server.api);
  AppState.currentState = 'active';
});

afterEach(() => stopRuntime());

/** A second call simulates a restart of the app. */
export const launchRuntime = async () => {
  stopRuntime();
  runtime = createRuntime(services);
  await runtime.hydrate();
  stopRuntime = runtime.start();
  await flushPromises();
};

export const signIn = async (profile = buildProfile()) => {
  server.setDocument('users', profile);
  await runtime.session.authenticate(() => server.setUserId(profile.id));
  await flushPromises();
};

export const saveContent = async (kind, ...documents) => {
  documents.forEach(document => server.saveContent(kind, document));
  await flushPromises();
};

export const setAppState = state => {
  AppState.currentState = state;
  AppState.addEventListener.mock.lastCall[1](state);
};

export const listCallInputs = callName =>
  server.api.call.mock.calls
    .filter(([name]) => name === callName)
    .map(([, input]) => input);
