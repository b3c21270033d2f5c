import {readFile} from 'node:fs/promises';

import {pressButtons} from './app';

/** Presses a button that shares a file, and returns the file's bytes. */
export async function readSharedFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await pressButtons(page, buttonName);
  return readFile(await (await download).path());
}

export async function chooseBackupFile(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await pressButtons(page, 'Choose a backup file');
  await (
    await chooser
  ).setFiles({
    name: 'backup.jsonl',
    mimeType: 'application/octet-stream',
    buffer,
  });
}
