import {readFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';

import {getErrorMessage} from 'formatting/errors';

import {playScript} from './playScript';
import {tapScriptSchema} from './script';
import {summarizeReplay} from './summary';

async function replayFiles(): Promise<void> {
  const {positionals: filePaths} = parseArgs({allowPositionals: true});
  if (filePaths.length === 0) {
    throw new Error('Usage: npm run -s replay -- FILE...');
  }
  for (const filePath of filePaths) {
    const script = tapScriptSchema.parse(
      JSON.parse(await readFile(filePath, 'utf8')),
    );
    console.log(JSON.stringify(summarizeReplay(await playScript(script))));
  }
}

replayFiles().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
