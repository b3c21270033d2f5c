import {moveFile} from '@dr.pogodin/react-native-fs';
import {PixelRatio, type View} from 'react-native';
import {captureRef} from 'react-native-view-shot';

import type {ViewCapture} from 'services/files';

import {createCachedFile} from './fileCache';
import {convertUriToPath} from './fileUris';

/** In pixels. For a view beyond the GPU's texture size, iOS's default capture reports success with a blank image. */
const MAX_TEXTURE_SIZE = 8192;

function measurePixelHeight(view: View): Promise<number> {
  return new Promise(resolve => {
    view.measure((_x, _y, _width, height) =>
      resolve(PixelRatio.getPixelSizeForLayoutSize(height)),
    );
  });
}

export const viewCapture: ViewCapture = {
  async captureView(view, fileName) {
    const temporaryUri = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      useRenderInContext: (await measurePixelHeight(view)) > MAX_TEXTURE_SIZE,
    });
    return createCachedFile({fileName, mimeType: 'image/png'}, path =>
      moveFile(convertUriToPath(temporaryUri), path),
    );
  },
};
