// Replaces the phone's network layer, so that the release's requests reach only the emulators.
import {request as sendRequest} from 'node:http';
import {
  getFunctionsUrl,
  getOrigin,
  PROJECT_ID,
} from '../../../dev/stackSettings';
import {getDeployedFunctionsUrl} from '../../../domain/links';
import {stackSettings} from '../../support/stack';

const authOrigin = getOrigin(stackSettings, 'auth');

const EMULATOR_URLS_BY_ORIGIN = {
  'https://firestore.googleapis.com': getOrigin(stackSettings, 'firestore'),
  'https://identitytoolkit.googleapis.com': `${authOrigin}/identitytoolkit.googleapis.com`,
  'https://securetoken.googleapis.com': `${authOrigin}/securetoken.googleapis.com`,
  [getDeployedFunctionsUrl(PROJECT_ID)]: getFunctionsUrl(stackSettings),
};

const toEmulatorUrl = url => {
  const {origin, pathname, search} = new URL(url);
  if (!EMULATOR_URLS_BY_ORIGIN[origin]) {
    throw new Error(`Refused a request to ${origin}, which has no emulator`);
  }
  return EMULATOR_URLS_BY_ORIGIN[origin] + pathname + search;
};

const READY_STATES = {unsent: 0, opened: 1, loading: 3, done: 4};

/** The part of XMLHttpRequest that Firestore's WebChannel uses. */
class EmulatorXmlHttpRequest {
  readyState = READY_STATES.unsent;
  status = 0;
  responseText = '';
  responseHeaders = {};

  open(method, url) {
    this.request = sendRequest(toEmulatorUrl(url), {method, agent: false});
    this.request.on('response', response => this.readResponse(response));
    this.request.on('error', () => this.setReadyState(READY_STATES.done));
    this.setReadyState(READY_STATES.opened);
  }

  setRequestHeader(name, value) {
    this.request.setHeader(name, value);
  }

  send(body) {
    this.request.end(body);
  }

  abort() {
    this.onreadystatechange = null;
    this.request.destroy();
  }

  getResponseHeader(name) {
    return this.responseHeaders[name.toLowerCase()] ?? null;
  }

  getAllResponseHeaders() {
    return Object.entries(this.responseHeaders)
      .map(([name, value]) => `${name}: ${value}`)
      .join('\r\n');
  }

  readResponse(response) {
    this.status = response.statusCode;
    this.responseHeaders = response.headers;
    response.setEncoding('utf8');
    response.on('data', chunk => {
      this.responseText += chunk;
      this.setReadyState(READY_STATES.loading);
    });
    response.on('close', () => this.setReadyState(READY_STATES.done));
  }

  setReadyState(readyState) {
    this.readyState = readyState;
    this.onreadystatechange?.();
  }
}

const {fetch: nodeFetch, setTimeout: nodeSetTimeout} = globalThis;
const fetchController = new AbortController();
const timers = [];

globalThis.XMLHttpRequest = EmulatorXmlHttpRequest;
globalThis.fetch = async (url, options) =>
  nodeFetch(toEmulatorUrl(url), {...options, signal: fetchController.signal});
// Closing a WebChannel starts a 45 s timer that the SDK never clears.
globalThis.setTimeout = (...args) => {
  const timer = nodeSetTimeout(...args);
  timers.push(timer);
  return timer;
};

/** Ends the requests and timers that would block Jest's exit. */
export const closeTransport = () => {
  fetchController.abort();
  timers.forEach(clearTimeout);
};
