/** The entry point of debug builds: the real native adapters against the dev API. */

import '../src/native/polyfills';
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/native/nativeServices';
import phoneConfig from './phone.config.json';

const services = createNativeServices(phoneConfig);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
