import type {View} from 'react-native';

/** A file in the cache directory, ready to be shared or printed. */
export interface CachedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface FileCache {
  /** Writes UTF-8 and replaces any cached file of the same name. */
  writeTextFile(file: TextFile): Promise<CachedFile>;
}

export interface PdfRequest {
  fileName: string;
  /** A static document: no scripts and no external resources. */
  html: string;
  /** In points. */
  pageSize: {width: number; height: number};
}

export interface PdfRenderer {
  renderPdf(request: PdfRequest): Promise<CachedFile>;
}

export interface MailDraft {
  subject: string;
  body: string;
  attachment: CachedFile;
}

/** Each method also resolves when the user cancels; a rejection is a real failure. */
export interface FileSender {
  shareFile(file: CachedFile): Promise<'shared' | 'canceled'>;
  composeMail(draft: MailDraft): Promise<'opened' | 'noMailAccount'>;
  printPdf(file: CachedFile): Promise<void>;
}

export interface ViewCapture {
  /** Renders a mounted view to a PNG. The view needs a background color and `collapsable={false}`. */
  captureView(view: View, fileName: string): Promise<CachedFile>;
}

export interface PickedFile {
  fileName: string;
  /** Known before the file is read, so that an oversized file can be refused unread. */
  byteCount: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
