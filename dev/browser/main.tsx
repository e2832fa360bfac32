// The entry point of the browser preview.
import {
  browserLocalPersistence,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import {AppRegistry, Image} from 'react-native';
import {App} from '../../App';
import {name} from '../../app.json';
import {createBackend} from '../../src/api/backend';
import type {Services} from '../../src/services/Services';
import {createEmulatorBackend} from '../client/emulatorBackend';
import {createLocalPush} from '../client/localPush';
import {TEST_PASSWORD} from '../logins';
import type {StackAddress} from '../stackSettings';
import './app.css';
import {BoothCamera} from './device/BoothCamera';
import {DEVICE_NAME, deviceStore} from './device/deviceStore';
import {createMediaStore} from './device/mediaStore';
import {applyOfflineSwitch, subscribeToNetwork} from './device/network';
import {notifications} from './device/notifications';
import {photos} from './device/photos';
import {QrCamera} from './device/QrCamera';
import {fileStore, storage} from './device/storage';
import {brightness, permissions, shareText} from './device/system';

/** Defined by the build. */
declare const STACK_ADDRESS: StackAddress;

const backend = createEmulatorBackend(STACK_ADDRESS, settings =>
  createBackend(settings, browserLocalPersistence, DEVICE_NAME),
);
applyOfflineSwitch(backend);

const services: Services = {
  backend,
  media: createMediaStore(STACK_ADDRESS, backend),
  push: createLocalPush(STACK_ADDRESS),
  ...(!deviceStore.getState().hasVendors && {media: null, push: null}),
  getNow: () => Date.now(),
  subscribeToNetwork,
  shareText,
  storage,
  files: fileStore,
  brightness,
  permissions,
  cameras: {QrCamera, BoothCamera},
  photos,
  notifications,
  RemoteImage: ({uri, style, ...imageProps}) => (
    <Image {...imageProps} source={{uri}} style={style as object} />
  ),
};

window.phone = {
  deviceStore,
  signIn: async email => {
    await backend.auth.authStateReady();
    if (!backend.auth.currentUser) {
      await signInWithEmailAndPassword(backend.auth, email, TEST_PASSWORD);
    }
  },
};

const RootComponent = () => <App services={services} />;

AppRegistry.registerComponent(name, () => RootComponent);
AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
