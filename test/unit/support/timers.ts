import {afterEach, beforeEach, jest} from '@jest/globals';
import {NOW} from './builders';

/** Starts each test of the calling file on a fake clock at `NOW`. */
export const installFakeTimers = () => {
  beforeEach(() => {
    jest.useFakeTimers({now: NOW});
  });
  afterEach(() => {
    jest.useRealTimers();
  });
};

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** Makes the next call of `mockFunction` take effect after `delayMs`. */
export const delayNextCall = (mockFunction, delayMs) => {
  const implementation = mockFunction.getMockImplementation();
  mockFunction.mockImplementationOnce(async (...args) => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return implementation(...args);
  });
};
