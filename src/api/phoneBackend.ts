// Only phone entry points import this: other builds of Auth lack the export.
import {getReactNativePersistence, type Persistence} from 'firebase/auth';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import {createBackend, type Backend, type BackendSettings} from './backend';

declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: KeyValueStorage,
  ): Persistence;
}

export const createPhoneBackend = (
  settings: BackendSettings,
  storage: KeyValueStorage,
): Backend => createBackend(settings, getReactNativePersistence(storage));
