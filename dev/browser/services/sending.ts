import type {
  CachedFile,
  FileCache,
  FileSender,
  PdfRenderer,
  ViewCapture,
} from 'services/files';

function downloadFile({uri, fileName}: CachedFile): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

export const fileCache: FileCache = {
  writeTextFile: async ({fileName, mimeType, text}) => ({
    uri: URL.createObjectURL(new Blob([text], {type: mimeType})),
    fileName,
    mimeType,
  }),
};

export const fileSender: FileSender = {
  async shareFile(file) {
    downloadFile(file);
    return 'shared';
  },
  composeMail: async () => 'noMailAccount',
  printPdf: () => Promise.reject(new Error('Not implemented')),
};

export const pdfRenderer: PdfRenderer = {
  renderPdf: () => Promise.reject(new Error('Not implemented')),
};
export const viewCapture: ViewCapture = {
  captureView: () => Promise.reject(new Error('Not implemented')),
};
