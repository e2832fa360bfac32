import {jest} from '@jest/globals';
import {createStore} from 'zustand/vanilla';
import {generateId} from '../../../src/utils/generateId';
import {createMemoryStorage} from './memoryStorage';

const createFakeNotifications = () => {
  const scheduled = new Map();
  return {
    scheduled,
    schedule: jest.fn(async notification =>
      scheduled.set(notification.id, notification),
    ),
    cancel: async id => scheduled.delete(id),
    cancelAll: async () => scheduled.clear(),
    display: jest.fn(async () => {}),
  };
};

const createFakeFiles = () => {
  const urisByName = new Map();
  return {
    listFiles: async () => Object.fromEntries(urisByName),
    downloadFile: jest.fn(async (_url, name) =>
      urisByName.set(name, `file:///${name}`),
    ),
    deleteFile: async name => urisByName.delete(name),
  };
};

const createFakeMedia = () => {
  const urls = new Set();
  return {
    urls,
    upload: jest.fn(async () => {
      const url = `https://images.houselights.test/${generateId()}`;
      urls.add(url);
      return url;
    }),
    delete: async url => urls.delete(url),
  };
};

const createFakePush = () => ({
  register: jest.fn(async () => 'push-token'),
  unregister: jest.fn(async () => {}),
  saveOptIn: jest.fn(async () => {}),
  subscribeToMessages: jest.fn(() => () => {}),
});

/** The services of one phone. They outlive a runtime, as a phone outlives a launch. */
export const createFakeServices = () => {
  const link = createStore(() => true);
  return {
    getNow: () => Date.now(),
    setLinkUp: link.setState,
    subscribeToNetwork: listener => {
      listener(link.getState());
      return link.subscribe(listener);
    },
    storage: createMemoryStorage(),
    notifications: createFakeNotifications(),
    files: createFakeFiles(),
    media: createFakeMedia(),
    push: createFakePush(),
  };
};
