import {deviceFiles} from '../../support/nativeModules';

import {fileCache} from 'services/device/fileCache';

const writeCsv = (fileName, text) =>
  fileCache.writeTextFile({fileName, mimeType: 'text/csv', text});

test('writes UTF-8 and keeps a byte order mark', async () => {
  await writeCsv('box.csv', '\uFEFFMuñoz');

  expect(deviceFiles.get('/cache/files/box.csv')).toEqual(
    Buffer.from('\uFEFFMuñoz', 'utf8'),
  );
});

test('replaces a cached file of the same name', async () => {
  await writeCsv('box.csv', 'first export');
  await writeCsv('box.csv', 'second');

  expect(deviceFiles.get('/cache/files/box.csv').toString()).toBe('second');
});

test('percent-encodes the file name in the URI', async () => {
  expect(await writeCsv('Team #1 100%.csv', '')).toEqual({
    uri: 'file:///cache/files/Team%20%231%20100%25.csv',
    fileName: 'Team #1 100%.csv',
    mimeType: 'text/csv',
  });
});
