import {createLocalServices} from '../../dev/functions/localServices';
import {readOutbox} from '../../dev/functions/outbox';
import {storeMediaFile} from '../../dev/stack/devApi';
import {generateId} from '../../src/utils/generateId';
import {describeMailService} from '../contracts/mailService';
import {describeMediaStore} from '../contracts/mediaStore';
import {describePushService} from '../contracts/pushService';
import {stackSettings} from '../support/stack';

const services = createLocalServices(stackSettings);

// A file cannot be used as a directory, so each send fails.
const failingServices = createLocalServices({
  ...stackSettings,
  outboxDirectory: __filename,
});

describeMailService('local', () => ({
  mail: services.mail,
  failingMail: failingServices.mail,
  readInbox: async address =>
    readOutbox(stackSettings, 'mail').filter(({to}) => to === address),
}));

describePushService('local', () => ({
  push: services.push,
  failingPush: failingServices.push,
  createPushToken: async () => generateId(),
  readDevice: async pushToken =>
    readOutbox(stackSettings, 'push').filter(({pushTokens}) =>
      pushTokens.includes(pushToken),
    ),
}));

describeMediaStore('local', () => ({
  media: services.media,
  uploadFile: userId =>
    storeMediaFile(
      stackSettings,
      `${userId}/${generateId()}.jpg`,
      new Uint8Array(1),
    ),
  hasFile: async url => (await fetch(url)).ok,
}));
