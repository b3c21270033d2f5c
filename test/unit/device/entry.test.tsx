import {connectSqlite} from '../../support/nativeModules';

import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';

import '../../support/configureScreenTests';
import {openMemoryDatabase} from '../../../dev/node/memoryDatabase';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

test('the registered component launches to Home on the device services', async () => {
  connectSqlite(await openMemoryDatabase());
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  const [[appName, getComponent]] = registerComponent.mock.calls;
  const DeviceApp = getComponent();

  render(<DeviceApp />);

  expect(appName).toBe('Rallybook');
  expect(await screen.findByText('Create your first season')).toBeOnTheScreen();
});
