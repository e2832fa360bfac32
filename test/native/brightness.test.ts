import './support/mockNativeLibraries';
import {beforeEach, expect, jest, test} from '@jest/globals';
import ScreenBrightness from 'react-native-screen-brightness';
import {createBrightness} from '../../src/native/brightness';
import type {Brightness} from '../../src/services/Brightness';
import {describeOnPlatform} from './support/describeOnPlatform';

const nativeModule = jest.mocked(ScreenBrightness);
let brightness: Brightness;
let systemLevel: number;

beforeEach(() => {
  jest.clearAllMocks();
  systemLevel = 0.3;
  nativeModule.getBrightness.mockImplementation(async () => systemLevel);
  nativeModule.setBrightness.mockImplementation(async level => {
    systemLevel = level;
    return level;
  });
  brightness = createBrightness();
});

describeOnPlatform('ios', () => {
  test('maximize sets full brightness', async () => {
    await brightness.maximize();
    expect(systemLevel).toBe(1);
  });

  test('restore returns to the previous level', async () => {
    await brightness.maximize();
    await brightness.restore();
    expect(systemLevel).toBe(0.3);
  });

  test('a repeated maximize keeps the saved level', async () => {
    await brightness.maximize();
    await brightness.maximize();
    await brightness.restore();
    expect(systemLevel).toBe(0.3);
  });

  test('restore waits for a pending maximize', async () => {
    await Promise.all([brightness.maximize(), brightness.restore()]);
    expect(systemLevel).toBe(0.3);
  });

  test('maximize during a pending restore saves the original level', async () => {
    await brightness.maximize();
    await Promise.all([brightness.restore(), brightness.maximize()]);
    await brightness.restore();
    expect(systemLevel).toBe(0.3);
  });

  test('a level of zero is restored', async () => {
    systemLevel = 0;
    await brightness.maximize();
    await brightness.restore();
    expect(systemLevel).toBe(0);
  });

  test("a repeated restore keeps the user's new level", async () => {
    await brightness.maximize();
    await brightness.restore();
    systemLevel = 0.6;
    await brightness.restore();
    expect(systemLevel).toBe(0.6);
  });

  test('a rejected call does not block later calls', async () => {
    nativeModule.setBrightness.mockRejectedValueOnce(
      new Error('Native failure'),
    );
    await expect(brightness.maximize()).rejects.toThrow('Native failure');
    await brightness.maximize();
    expect(systemLevel).toBe(1);
  });
});

describeOnPlatform('android', () => {
  test('the window override is set and then cleared', async () => {
    await Promise.all([brightness.maximize(), brightness.restore()]);
    expect(nativeModule.setAppBrightness.mock.calls).toEqual([[1], [-1]]);
  });

  test('the system setting is unchanged', async () => {
    await brightness.maximize();
    expect(systemLevel).toBe(0.3);
  });
});
