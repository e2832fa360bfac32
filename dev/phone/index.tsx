// The entry point of debug builds: real device adapters against the emulators.
import {AppRegistry, TurboModuleRegistry} from 'react-native';
import {App} from '../../App';
import {name} from '../../app.json';
import {createPhoneBackend} from '../../src/api/phoneBackend';
import {createDeviceServices} from '../../src/native/deviceServices';
import type {Services} from '../../src/services/Services';
import {createEmulatorBackend} from '../client/emulatorBackend';
import {createLocalPush} from '../client/localPush';
import {DEV_PORTS, LOOPBACK_HOST} from '../stackSettings';
import {createPhoneMedia} from './phoneMedia';

/** The emulators run on the computer that served the bundle. */
const getMetroHost = () => {
  const {scriptURL} = TurboModuleRegistry.getEnforcing<{
    getConstants(): {scriptURL: string};
  }>('SourceCode').getConstants();
  const host = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
  // "localhost" can resolve to IPv6, on which the emulators do not listen.
  return host === 'localhost' ? LOOPBACK_HOST : host;
};

const address = {host: getMetroHost(), ports: DEV_PORTS};
const device = createDeviceServices();
const backend = createEmulatorBackend(address, settings =>
  createPhoneBackend(settings, device.storage),
);
const services: Services = {
  ...device,
  ...createPhoneMedia(backend, device.files),
  backend,
  push: createLocalPush(address),
};

const RootComponent = () => <App services={services} />;

AppRegistry.registerComponent(name, () => RootComponent);
