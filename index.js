import {AppRegistry} from 'react-native';

import {deviceServices} from 'services/device';

import {App} from './App';
import {name as appName} from './app.json';

function DeviceApp() {
  return <App services={deviceServices} />;
}

AppRegistry.registerComponent(appName, () => DeviceApp);
