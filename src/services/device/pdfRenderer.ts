import {moveFile} from '@dr.pogodin/react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';

import {colors} from 'configuration/colors';
import type {CachedFile, PdfRenderer, PdfRequest} from 'services/files';

import {createCachedFile} from './fileCache';

/** In points. Android takes its margins from the document's `@page` rule, which older iOS versions ignore. */
const IOS_PAGE_PADDING = 18;

async function convertHtmlToPdf({
  fileName,
  html,
  pageSize,
}: PdfRequest): Promise<CachedFile> {
  const {filePath} = await generatePDF({
    html,
    ...pageSize,
    padding: IOS_PAGE_PADDING,
    bgColor: colors.paper,
    shouldPrintBackgrounds: true,
  });
  // Android appends random digits to the library's `fileName`, so the file is renamed instead.
  return createCachedFile({fileName, mimeType: 'application/pdf'}, path =>
    moveFile(filePath, path),
  );
}

let previousConversion: Promise<unknown> = Promise.resolve();

export const pdfRenderer: PdfRenderer = {
  /** The native module holds one promise at a time, so each conversion waits for the previous one to settle. */
  renderPdf(request) {
    const startConversion = (): Promise<CachedFile> =>
      convertHtmlToPdf(request);
    const conversion = previousConversion.then(
      startConversion,
      startConversion,
    );
    previousConversion = conversion;
    return conversion;
  },
};
