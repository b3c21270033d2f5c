import {copyFile, readFile, stat, unlink} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import {Base64} from 'js-base64';

import type {FilePicker} from 'services/files';

import {prepareCachePath} from './fileCache';
import {convertUriToPath} from './fileUris';

/** Some Android document providers report no size, and `stat` cannot read their content URIs. */
async function measureByteCount(sourcePath: string): Promise<number> {
  const copyPath = await prepareCachePath('picked-file');
  await copyFile(sourcePath, copyPath);
  const {size} = await stat(copyPath);
  await unlink(copyPath);
  return size;
}

export const filePicker: FilePicker = {
  async pickFile() {
    try {
      // No type filter: providers disagree on the MIME types of CSV and JSON, and would disable valid files.
      const [{uri, name, size}] = await pick({mode: 'import'});
      const path = convertUriToPath(uri);
      return {
        fileName: name ?? path.slice(path.lastIndexOf('/') + 1),
        byteCount: size ?? (await measureByteCount(path)),
        // Many times faster than the 'utf8' option, which converts byte by byte in JavaScript.
        readText: async () => Base64.decode(await readFile(path, 'base64')),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
