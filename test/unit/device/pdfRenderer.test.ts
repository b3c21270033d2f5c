import {deviceFiles} from '../../support/nativeModules';

import {NativeModules} from 'react-native';

import {pdfRenderer} from 'services/device/pdfRenderer';

const {HtmlToPdf} = NativeModules;

const renderPdf = (fileName, html = '<p>Report</p>') =>
  pdfRenderer.renderPdf({fileName, html, pageSize: {width: 612, height: 792}});

beforeEach(() => {
  let isConverting = false;
  HtmlToPdf.convert.mockImplementation(async ({html}) => {
    if (isConverting) {
      throw new Error('Another PDF conversion is currently in progress');
    }
    isConverting = true;
    await new Promise(setImmediate);
    isConverting = false;
    deviceFiles.set('/cache/PDF_8214.pdf', Buffer.from(html));
    return {filePath: '/cache/PDF_8214.pdf'};
  });
});

test('moves the PDF to its requested name', async () => {
  const file = await renderPdf('match.pdf');

  expect(file.uri).toBe('file:///cache/files/match.pdf');
  expect([...deviceFiles.keys()]).toEqual(['/cache/files/match.pdf']);
});

test('requests white pages of the given size', async () => {
  await renderPdf('match.pdf');

  expect(HtmlToPdf.convert).toHaveBeenCalledWith(
    expect.objectContaining({width: 612, height: 792, bgColor: '#FFFFFF'}),
  );
});

test('replaces an earlier PDF of the same name', async () => {
  await renderPdf('match.pdf', 'first');
  await renderPdf('match.pdf', 'second');

  expect(deviceFiles.get('/cache/files/match.pdf').toString()).toBe('second');
});

test('runs concurrent requests one at a time', async () => {
  await Promise.all([renderPdf('match.pdf'), renderPdf('season.pdf')]);

  expect([...deviceFiles.keys()]).toEqual([
    '/cache/files/match.pdf',
    '/cache/files/season.pdf',
  ]);
});

test('converts again after a failure', async () => {
  HtmlToPdf.convert.mockRejectedValueOnce(new Error('Layout failed'));

  await expect(renderPdf('match.pdf')).rejects.toThrow('Layout failed');
  expect(await renderPdf('match.pdf')).toMatchObject({fileName: 'match.pdf'});
});
