import {deviceFiles} from '../../support/nativeModules';

import {NativeModules} from 'react-native';

import {filePicker} from 'services/device/filePicker';

const {RNDocumentPicker, ReactNativeFs} = NativeModules;
const CONTENT_URI = 'content://downloads/document/raw%3A%2Froster.csv';

function selectDocument(document) {
  RNDocumentPicker.pick.mockResolvedValue([
    {uri: CONTENT_URI, name: 'roster.csv', size: 8, ...document},
  ]);
}

function rejectPick(code) {
  RNDocumentPicker.pick.mockRejectedValue(
    Object.assign(new Error(code), {code}),
  );
}

test('reports the name and size without reading the file', async () => {
  selectDocument({size: 900_000_000});

  expect(await filePicker.pickFile()).toMatchObject({
    fileName: 'roster.csv',
    byteCount: 900_000_000,
  });
  expect(ReactNativeFs.readFile).not.toHaveBeenCalled();
});

test('reads an Android content URI without decoding it', async () => {
  deviceFiles.set(CONTENT_URI, Buffer.from('7,Muñoz'));
  selectDocument();

  const file = await filePicker.pickFile();

  expect(await file.readText()).toBe('7,Muñoz');
});

test('reads an iOS file whose URI is percent-encoded', async () => {
  deviceFiles.set('/tmp/Inbox/Fall roster.csv', Buffer.from('7,Muñoz'));
  selectDocument({uri: 'file:///tmp/Inbox/Fall%20roster.csv'});

  const file = await filePicker.pickFile();

  expect(await file.readText()).toBe('7,Muñoz');
});

test('replaces a byte that is not UTF-8', async () => {
  deviceFiles.set(CONTENT_URI, Buffer.from('7,Muñoz', 'latin1'));
  selectDocument();

  const file = await filePicker.pickFile();

  expect(await file.readText()).toBe('7,Mu\uFFFDoz');
});

test('measures a file of unreported size and keeps no copy', async () => {
  deviceFiles.set(CONTENT_URI, Buffer.alloc(1234));
  selectDocument({size: null});

  const file = await filePicker.pickFile();

  expect(file.byteCount).toBe(1234);
  expect([...deviceFiles.keys()]).toEqual([CONTENT_URI]);
});

test('resolves to null when the user cancels', async () => {
  rejectPick('OPERATION_CANCELED');

  expect(await filePicker.pickFile()).toBeNull();
});

test('rejects on any other picker error', async () => {
  rejectPick('NULL_PRESENTER');

  await expect(filePicker.pickFile()).rejects.toThrow('NULL_PRESENTER');
});
