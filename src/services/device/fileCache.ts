import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {Base64} from 'js-base64';

import type {CachedFile, FileCache} from 'services/files';

import {convertPathToUri} from './fileUris';

/** Returns a path with no file at it, because iOS refuses to move or copy onto an existing file. */
export async function prepareCachePath(fileName: string): Promise<string> {
  // react-native-share's Android file provider covers the cache directory only.
  const directory = `${CachesDirectoryPath}/files`;
  const path = `${directory}/${fileName}`;
  await mkdir(directory);
  if (await exists(path)) {
    await unlink(path);
  }
  return path;
}

export async function createCachedFile(
  {fileName, mimeType}: Omit<CachedFile, 'uri'>,
  writeToPath: (path: string) => Promise<void>,
): Promise<CachedFile> {
  const path = await prepareCachePath(fileName);
  await writeToPath(path);
  return {uri: convertPathToUri(path), fileName, mimeType};
}

export const fileCache: FileCache = {
  writeTextFile: file =>
    createCachedFile(file, path =>
      // The 'utf8' option converts byte by byte in JavaScript, which blocks the screen for seconds on a backup.
      writeFile(path, Base64.encode(file.text), 'base64'),
    ),
};
