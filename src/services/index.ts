import type {ComponentType} from 'react';

import type {
  FileCache,
  FilePicker,
  FileSender,
  PdfRenderer,
  ViewCapture,
} from './files';
import type {Storage} from './storage';
import type {Clock, Haptics, IdGenerator, WakeLock} from './system';
import type {ChartViewProps, DatePickerProps, PadButtonProps} from './views';

/** Everything platform-specific. The entry point passes it to `App`. */
export interface Services {
  storage: Storage;
  clock: Clock;
  ids: IdGenerator;
  haptics: Haptics;
  wakeLock: WakeLock;
  fileCache: FileCache;
  filePicker: FilePicker;
  fileSender: FileSender;
  pdfRenderer: PdfRenderer;
  viewCapture: ViewCapture;
  ChartView: ComponentType<ChartViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  PadButton: ComponentType<PadButtonProps>;
}
