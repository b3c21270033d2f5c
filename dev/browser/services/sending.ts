import {colors} from 'configuration/colors';
import type {
  CachedFile,
  FileCache,
  FileSender,
  PdfRenderer,
  ViewCapture,
} from 'services/files';

export const fileCache: FileCache = {
  writeTextFile: async ({fileName, mimeType, text}) => ({
    uri: URL.createObjectURL(new Blob([text], {type: mimeType})),
    fileName,
    mimeType,
  }),
};

/** A page cannot write a PDF, so the file is the report's HTML; the browser's print dialog saves that as a PDF. */
export const pdfRenderer: PdfRenderer = {
  renderPdf: ({fileName, html, pageSize}) =>
    fileCache.writeTextFile({
      fileName: fileName.replace(/\.pdf$/, '.html'),
      mimeType: 'text/html',
      text: html.replace(
        '</head>',
        `<style>@page { size: ${pageSize.width}pt ${pageSize.height}pt; }</style></head>`,
      ),
    }),
};

export const fileSender: FileSender = {
  async shareFile({uri, fileName}: CachedFile) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileName;
    link.click();
    return 'shared';
  },
  composeMail: async () => 'noMailAccount',
  printPdf: ({uri}) =>
    new Promise(resolve => {
      const frame = document.createElement('iframe');
      frame.style.cssText = 'position: fixed; visibility: hidden';
      frame.src = uri;
      frame.onload = () => {
        frame.contentWindow?.addEventListener('afterprint', () =>
          frame.remove(),
        );
        frame.contentWindow?.print();
        resolve();
      };
      document.body.append(frame);
    }),
};

export const viewCapture: ViewCapture = {
  // Under react-native-web a View's ref is its DOM element.
  async captureView(view, fileName) {
    const {toPng} = await import('html-to-image');
    return {
      uri: await toPng(view as unknown as HTMLElement, {
        backgroundColor: colors.page,
      }),
      fileName,
      mimeType: 'image/png',
    };
  },
};
