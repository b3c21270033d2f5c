// Fakes of the libraries' native halves, modeled on their Objective-C, Kotlin and C++ sources.
// The libraries' own JavaScript runs on top. Import this before any device adapter.
import {NativeModules, Platform} from 'react-native';

export const setPlatform = name => jest.replaceProperty(Platform, 'OS', name);

/** The device's files, as a map from path or content URI to Buffer. */
export const deviceFiles = new Map();

function readBytes(path) {
  if (!deviceFiles.has(path)) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return deviceFiles.get(path);
}

/** Like NSFileManager, refuses an existing destination. */
function copyBytes(sourcePath, destinationPath) {
  if (deviceFiles.has(destinationPath)) {
    throw new Error(`An item named '${destinationPath}' already exists`);
  }
  deviceFiles.set(destinationPath, readBytes(sourcePath));
}

NativeModules.ReactNativeFs = {
  getConstants: () => ({CachesDirectoryPath: '/cache'}),
  addListener() {},
  removeListeners() {},
  async mkdir() {},
  exists: async path => deviceFiles.has(path),
  stat: async path => ({size: readBytes(path).length}),
  readFile: jest.fn(async path => readBytes(path).toString('base64')),
  async writeFile(path, base64) {
    deviceFiles.set(path, Buffer.from(base64, 'base64'));
  },
  async unlink(path) {
    readBytes(path);
    deviceFiles.delete(path);
  },
  async copyFile(sourcePath, destinationPath) {
    copyBytes(sourcePath, destinationPath);
  },
  async moveFile(sourcePath, destinationPath) {
    copyBytes(sourcePath, destinationPath);
    deviceFiles.delete(sourcePath);
  },
};
NativeModules.RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(),
  shareSingle: jest.fn(),
};
NativeModules.RNPrint = {print: jest.fn()};
NativeModules.HtmlToPdf = {convert: jest.fn()};
NativeModules.RNDocumentPicker = {pick: jest.fn()};
NativeModules.RNHapticFeedback = {trigger: jest.fn()};
NativeModules.RNGetRandomValues = {getRandomBase64: jest.fn()};
NativeModules.ReactNativeKCKeepAwake = {
  activate: jest.fn(),
  deactivate: jest.fn(),
};
NativeModules.RNCWebViewModule = {};
NativeModules.OPSQLite = {
  getConstants: () => ({
    IOS_LIBRARY_PATH: '/Library',
    ANDROID_DATABASE_PATH: '/databases/',
  }),
};

/** The JSI object that op-sqlite's native module installs. */
export const sqliteProxy = {open: jest.fn()};
global.__OPSQLiteProxy = sqliteProxy;

/** Makes op-sqlite open `database`, an in-memory SQLite database. */
export function connectSqlite(database) {
  sqliteProxy.open.mockReturnValue({
    execute: (sql, parameters) => database.execute(sql, parameters),
    async executeBatch(statements) {
      if (statements.length === 0) {
        throw new Error('No SQL commands provided');
      }
      await database.executeBatch(statements);
    },
    async flushPendingReactiveQueries() {},
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  deviceFiles.clear();
  setPlatform('ios');
});
