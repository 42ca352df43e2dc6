/** The entry point of debug builds: the real native adapters against the dev API and store. */

import '../src/native/polyfills';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/native/nativeServices';
import { createFakeBillingService } from './fakes/billing';
import phoneConfig from './phone.config.json';

const services = {
  ...createNativeServices(phoneConfig),
  billing: createFakeBillingService(phoneConfig.apiUrl),
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
