import {createMediaStore} from '../../dev/browser/device/mediaStore';
import {createLocalPush} from '../../dev/client/localPush';
import {createLocalServices} from '../../dev/functions/localServices';
import {
  describeAppMediaStore,
  describeAppPushService,
} from '../contracts/appServices';
import {stackSettings} from '../support/stack';

describeAppMediaStore('browser preview', () => ({
  media: createMediaStore(stackSettings, {auth: {currentUser: {uid: 'maya'}}}),
  file: {uri: 'data:image/jpeg;base64,/9j/2Q==', mimeType: 'image/jpeg'},
  hasFile: async url => (await fetch(url, {method: 'HEAD'})).ok,
}));

describeAppPushService('local', () => ({
  push: createLocalPush(stackSettings),
  sendToToken: (message, pushToken) =>
    createLocalServices(stackSettings).push.send(message, [
      {userId: 'maya', pushTokens: [pushToken]},
    ]),
}));
