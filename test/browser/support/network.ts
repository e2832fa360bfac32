import {setDeviceState} from '../../../dev/stack/phones';
import {getFunctionsUrl} from '../../../dev/stackSettings';
import {stackSettings} from '../../support/stack';

const getCallUrl = name => `${getFunctionsUrl(stackSettings)}/${name}`;

export const setOffline = (page, isOffline) =>
  setDeviceState(page, {isOffline});

/** Loses the next call's `request` before the server, or its `response` after it. */
export const loseNextCall = (page, name, lostPart) =>
  page.route(getCallUrl(name), async route => {
    if (route.request().postDataJSON().data === 'warm-up') {
      await route.continue();
      return;
    }
    if (lostPart === 'response') {
      await route.fetch();
    }
    await route.abort();
    await page.unroute(getCallUrl(name));
  });

/** Leaves every new request to the backend unanswered. */
export const stallBackend = page =>
  page.route(
    url =>
      url.protocol === 'http:' &&
      Number(url.port) !== stackSettings.ports.preview,
    () => {},
  );

/** Returns a list that collects the input of each later call of `name`. */
export const recordCalls = (page, name) => {
  const inputs = [];
  page.on('request', request => {
    if (request.url() === getCallUrl(name) && request.method() === 'POST') {
      inputs.push(request.postDataJSON().data);
    }
  });
  return inputs;
};
