import type {Services} from 'services';

import {ChartView} from './ChartView';
import {DatePicker} from './DatePicker';
import {filePicker} from './filePicker';
import {PadButton} from './PadButton';
import {fileCache, fileSender, pdfRenderer, viewCapture} from './sending';
import {createStorage} from './storage';
import {haptics, wakeLock} from './system';

export function createBrowserServices(
  urlParameters: URLSearchParams,
): Services {
  return {
    storage: createStorage(urlParameters),
    clock: {getTime: () => Date.now()},
    ids: {createId: () => crypto.randomUUID()},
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
}
