import type {Services} from 'services';

import {ChartView} from './ChartView';
import {DatePicker} from './DatePicker';
import {fileCache} from './fileCache';
import {filePicker} from './filePicker';
import {fileSender} from './fileSender';
import {PadButton} from './PadButton';
import {pdfRenderer} from './pdfRenderer';
import {createStorage} from './storage';
import {clock, haptics, ids, wakeLock} from './system';
import {viewCapture} from './viewCapture';

export const deviceServices: Services = {
  storage: createStorage(),
  clock,
  ids,
  haptics,
  wakeLock,
  fileCache,
  filePicker,
  fileSender,
  pdfRenderer,
  viewCapture,
  ChartView,
  DatePicker,
  PadButton,
};
