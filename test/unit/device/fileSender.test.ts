import {setPlatform} from '../../support/nativeModules';

import {Linking, NativeModules} from 'react-native';
import * as printLibrary from 'react-native-print';

import {fileSender} from 'services/device/fileSender';

const {RNShare, RNPrint} = NativeModules;
const PDF_FILE = {
  uri: 'file:///cache/files/Falcons%20vs.%20Eastside.pdf',
  fileName: 'Falcons vs. Eastside.pdf',
  mimeType: 'application/pdf',
};
const DRAFT = {subject: 'Box score', body: 'Won 3–1', attachment: PDF_FILE};

beforeEach(() => {
  RNShare.open.mockResolvedValue({success: true, message: ''});
});

describe('shareFile', () => {
  test('passes the file to the share sheet with no iPad anchor', async () => {
    expect(await fileSender.shareFile(PDF_FILE)).toBe('shared');
    expect(RNShare.open).toHaveBeenCalledWith({
      urls: [PDF_FILE.uri],
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test('resolves when the user dismisses the sheet', async () => {
    RNShare.open.mockResolvedValue({success: false, message: 'CANCELED'});

    expect(await fileSender.shareFile(PDF_FILE)).toBe('canceled');
  });

  test('rejects when the sheet fails', async () => {
    RNShare.open.mockRejectedValue(new Error('not_available'));

    await expect(fileSender.shareFile(PDF_FILE)).rejects.toThrow(
      'not_available',
    );
  });
});

describe('composeMail on iOS', () => {
  test('opens the composer with a readable attachment name', async () => {
    RNShare.shareSingle.mockResolvedValue([true, '']);

    expect(await fileSender.composeMail(DRAFT)).toBe('opened');
    expect(RNShare.shareSingle).toHaveBeenCalledWith(
      expect.objectContaining({
        social: 'email',
        subject: 'Box score',
        message: 'Won 3–1',
        urls: [PDF_FILE.uri],
        filename: 'Falcons vs. Eastside',
      }),
    );
  });

  test('reports a missing mail account', async () => {
    RNShare.shareSingle.mockRejectedValue(
      new Error('Mail services are not available.'),
    );

    expect(await fileSender.composeMail(DRAFT)).toBe('noMailAccount');
  });

  test('rejects when the attachment cannot be read', async () => {
    RNShare.shareSingle.mockRejectedValue(new Error('no data'));

    await expect(fileSender.composeMail(DRAFT)).rejects.toThrow('no data');
  });
});

describe('composeMail on Android', () => {
  beforeEach(() => {
    setPlatform('android');
  });

  test('passes the draft to the system chooser', async () => {
    Linking.canOpenURL.mockImplementation(async url => url === 'mailto:');

    expect(await fileSender.composeMail(DRAFT)).toBe('opened');
    expect(RNShare.open).toHaveBeenCalledWith({
      subject: 'Box score',
      message: 'Won 3–1',
      url: PDF_FILE.uri,
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test('opens nothing when no app handles mailto', async () => {
    Linking.canOpenURL.mockResolvedValue(false);

    expect(await fileSender.composeMail(DRAFT)).toBe('noMailAccount');
    expect(RNShare.open).not.toHaveBeenCalled();
  });
});

describe('printPdf', () => {
  test('passes a decoded path, because the module would download a URL', async () => {
    await fileSender.printPdf(PDF_FILE);

    expect(RNPrint.print).toHaveBeenCalledWith({
      filePath: '/cache/files/Falcons vs. Eastside.pdf',
      jobName: 'Falcons vs. Eastside',
    });
  });

  test('shares the PDF when the print module is missing', async () => {
    const replacedModule = jest.replaceProperty(printLibrary, 'default', null);

    await fileSender.printPdf(PDF_FILE);
    replacedModule.restore();

    expect(RNShare.open).toHaveBeenCalledWith(
      expect.objectContaining({urls: [PDF_FILE.uri]}),
    );
  });
});
