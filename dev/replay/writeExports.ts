import {mkdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';

import {TEXT_FORMATS, writeReportHtml} from 'exports';
import type {Report} from 'stats/report';

export async function writeExports(
  report: Report,
  outputDirectory: string,
): Promise<void> {
  await mkdir(outputDirectory, {recursive: true});
  await writeFile(
    join(outputDirectory, 'report.html'),
    writeReportHtml(report),
  );
  for (const {nameSuffix, extension, listParts} of Object.values(
    TEXT_FORMATS,
  )) {
    const parts = listParts(report, '').map(writePart => writePart());
    await writeFile(
      join(outputDirectory, `${nameSuffix}.${extension}`),
      parts.join(''),
    );
  }
}
