import {jest} from '@jest/globals';

export const createMemoryStorage = (initialEntries = {}) => {
  const entries = new Map(Object.entries(initialEntries));
  return {
    entries,
    getItem: jest.fn(async key => entries.get(key) ?? null),
    setItem: jest.fn(async (key, value) => {
      entries.set(key, value);
    }),
    removeItem: jest.fn(async key => {
      entries.delete(key);
    }),
  };
};
