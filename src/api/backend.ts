import {initializeApp} from 'firebase/app';
import {initializeAuth, type Auth, type Persistence} from 'firebase/auth';
import {initializeFirestore, type Firestore} from 'firebase/firestore';
import {getFunctions, type Functions} from 'firebase/functions';

export interface BackendSettings {
  apiKey: string;
  projectId: string;
  /** The functions' base URL, without a trailing slash. */
  functionsUrl: string;
}

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  functionsUrl: string;
}

/** `appName` separates the persisted sessions of apps that share a storage. */
export const createBackend = (
  {apiKey, projectId, functionsUrl}: BackendSettings,
  persistence: Persistence,
  appName?: string,
): Backend => {
  const app = initializeApp({apiKey, projectId}, appName);
  return {
    auth: initializeAuth(app, {persistence}),
    firestore: initializeFirestore(app, {}),
    functions: getFunctions(app, functionsUrl),
    functionsUrl,
  };
};
