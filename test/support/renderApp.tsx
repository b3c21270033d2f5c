import {render} from '@testing-library/react-native';
import {TextInput, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {PadButton} from 'services/device/PadButton';

import './configureScreenTests';
import {App} from '../../App';
import {createSimulatedEnvironment} from '../../dev/simulatedEnvironment';

const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 0, right: 0, bottom: 0, left: 0},
};

const createCachedFile = (fileName, mimeType) => ({
  uri: `file:///cache/${fileName}`,
  fileName,
  mimeType,
});

let launchCount = 0;

function createTestServices(repository) {
  return {
    ...createSimulatedEnvironment(`launch${(launchCount += 1)}`),
    storage: {
      openRepository: async () => repository,
      copyDatabaseFile: jest.fn(async () =>
        createCachedFile('rallybook.sqlite', 'application/vnd.sqlite3'),
      ),
    },
    haptics: {confirmTap: jest.fn(), confirmOutcome: jest.fn()},
    wakeLock: {acquire: jest.fn(), release: jest.fn()},
    fileCache: {
      writeTextFile: jest.fn(async ({fileName, mimeType}) =>
        createCachedFile(fileName, mimeType),
      ),
    },
    filePicker: {pickFile: jest.fn(async () => null)},
    fileSender: {
      shareFile: jest.fn(async () => 'shared'),
      composeMail: jest.fn(async () => 'opened'),
      printPdf: jest.fn(async () => {}),
    },
    pdfRenderer: {
      renderPdf: jest.fn(async ({fileName}) =>
        createCachedFile(fileName, 'application/pdf'),
      ),
    },
    viewCapture: {
      captureView: jest.fn(async (_view, fileName) =>
        createCachedFile(fileName, 'image/png'),
      ),
    },
    ChartView: props => <View testID="chart-view" {...props} />,
    DatePicker: ({onChange, ...props}) => (
      <TextInput {...props} onChangeText={onChange} />
    ),
    PadButton,
  };
}

/** Launches the real App under the React Native preset and returns its services. */
export function renderApp(repository, serviceOverrides = {}) {
  const services = {...createTestServices(repository), ...serviceOverrides};
  // FlatList renders rows on a timer, which would otherwise fire outside act().
  jest.useFakeTimers();
  // No native view reports insets here; App's provider inherits these.
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  return services;
}
