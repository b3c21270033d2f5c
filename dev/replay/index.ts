import {readFile} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {parseArgs} from 'node:util';

import {getErrorMessage} from 'formatting/errors';

import {playScript} from './playScript';
import {tapScriptSchema} from './script';
import {summarizeReplay} from './summary';
import {writeExports} from './writeExports';

async function replayFiles(): Promise<void> {
  const {values, positionals: filePaths} = parseArgs({
    allowPositionals: true,
    options: {export: {type: 'string'}},
  });
  if (filePaths.length === 0) {
    throw new Error('Usage: npm run -s replay -- [--export DIR] FILE...');
  }
  for (const filePath of filePaths) {
    const script = tapScriptSchema.parse(
      JSON.parse(await readFile(filePath, 'utf8')),
    );
    const result = await playScript(script);
    if (values.export !== undefined) {
      await writeExports(
        result.report,
        join(values.export, basename(script.name)),
      );
    }
    console.log(JSON.stringify(summarizeReplay(result)));
  }
}

replayFiles().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
