import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import type {Backend, BackendSettings} from '../../src/api/backend';
import {
  getFunctionsUrl,
  getOrigin,
  PROJECT_ID,
  type StackAddress,
} from '../stackSettings';

export const createEmulatorBackend = (
  address: StackAddress,
  createBackend: (settings: BackendSettings) => Backend,
): Backend => {
  const backend = createBackend({
    apiKey: 'emulator',
    projectId: PROJECT_ID,
    functionsUrl: getFunctionsUrl(address),
  });
  connectAuthEmulator(backend.auth, getOrigin(address, 'auth'), {
    disableWarnings: true,
  });
  connectFirestoreEmulator(
    backend.firestore,
    address.host,
    address.ports.firestore,
  );
  return backend;
};
