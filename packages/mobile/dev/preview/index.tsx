import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createBrowserServices } from './browserServices';
import { preventScrollAfterLongPress } from './longPressDrag';

const services = createBrowserServices(document.body.dataset.apiUrl ?? '');

preventScrollAfterLongPress();
AppRegistry.registerComponent(appName, () => () => <App services={services} />);
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
