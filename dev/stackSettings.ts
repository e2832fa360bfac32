import {FUNCTIONS_REGION} from '../domain/links';

/** The `demo-` prefix stops the Firebase tools from contacting a real project. */
export const PROJECT_ID = 'demo-houselights';
export const LOOPBACK_HOST = '127.0.0.1';
export const DEV_PORTS = {
  preview: 5173,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
};

export interface StackAddress {
  host: string;
  ports: typeof DEV_PORTS;
}

/** One running set of emulators with its preview server. */
export interface StackSettings extends StackAddress {
  functionsDirectory: string;
  mediaDirectory: string;
  outboxDirectory: string;
}

export const getOrigin = (
  {host, ports}: StackAddress,
  server: keyof typeof DEV_PORTS,
): string => `http://${host}:${ports[server]}`;

export const getFunctionsUrl = (address: StackAddress): string =>
  `${getOrigin(address, 'functions')}/${PROJECT_ID}/${FUNCTIONS_REGION}`;

export const getDevApiUrl = (address: StackAddress): string =>
  `${getOrigin(address, 'preview')}/dev-api`;
