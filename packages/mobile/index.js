import './src/native/polyfills';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import releaseConfig from './release.config.json';
import { App } from './src/App';
import { createNativeServices } from './src/native/nativeServices';

const services = createNativeServices(releaseConfig);

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
