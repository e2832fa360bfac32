// The release entry point. docs/going-live.md shows how to inject media and push.
import {AppRegistry} from 'react-native';
import {App, UnconfiguredApp} from './App';
import {name} from './app.json';
import {getDeployedFunctionsUrl} from './domain/links';
import {apiKey, projectId} from './firebase.config.json';
import {createPhoneBackend} from './src/api/phoneBackend';
import {createDeviceServices} from './src/native/deviceServices';

const createRootComponent = () => {
  const device = createDeviceServices();
  const functionsUrl = getDeployedFunctionsUrl(projectId);
  const backend = createPhoneBackend(
    {apiKey, projectId, functionsUrl},
    device.storage,
  );
  const services = {...device, backend, media: null, push: null};
  return () => <App services={services} />;
};

const RootComponent =
  apiKey && projectId ? createRootComponent() : UnconfiguredApp;

AppRegistry.registerComponent(name, () => RootComponent);
