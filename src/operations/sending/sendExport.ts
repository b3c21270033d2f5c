import type {TextFormatId} from 'exports';
import {formatFileName} from 'formatting/fileNames';
import {formatTeamName} from 'formatting/names';
import {listSharedNames} from 'formatting/seasonReport';
import {translate} from 'i18n';
import {mapInTimeSlices} from 'operations/timeSlices';
import type {Services} from 'services';
import type {Report} from 'stats/report';

import {PAPER_SIZES, type ExportSettings} from './settings';

// The exporters are imported on first use, which keeps them off the launch path.

type PdfChoiceId = 'mailPdf' | 'sharePdf' | 'print';
export type ExportChoiceId = PdfChoiceId | TextFormatId;

/** 'done' includes a sheet that the user canceled. */
export type SendResult = 'done' | 'noMailAccount';

function listFileNameParts({scope, season, matches}: Report): string[] {
  const match = matches[0]?.state.log.match;
  const team = formatTeamName(season);
  return scope === 'season' || match === undefined
    ? [team, season.name, ...listSharedNames(matches).slice(0, 1)]
    : [match.date, team, translate('sending.versus'), match.opponent];
}

async function sendPdf(
  {pdfRenderer, fileSender}: Services,
  choiceId: PdfChoiceId,
  report: Report,
  {paperSize}: ExportSettings,
): Promise<SendResult> {
  const {getReportHeading, writeReportHtml} = await import('exports');
  const file = await pdfRenderer.renderPdf({
    fileName: formatFileName([...listFileNameParts(report), 'report'], 'pdf'),
    html: writeReportHtml(report),
    pageSize: PAPER_SIZES[paperSize],
  });
  if (choiceId === 'mailPdf') {
    const {title, result, details} = getReportHeading(report);
    const status = await fileSender.composeMail({
      subject: title,
      body: [title, result, details].join('\n'),
      attachment: file,
    });
    return status === 'noMailAccount' ? status : 'done';
  }
  await (choiceId === 'print'
    ? fileSender.printPdf(file)
    : fileSender.shareFile(file));
  return 'done';
}

async function sendTextFile(
  services: Services,
  formatId: TextFormatId,
  report: Report,
  {supplierId}: ExportSettings,
): Promise<SendResult> {
  const {TEXT_FORMATS} = await import('exports');
  const {nameSuffix, extension, mimeType, listParts} = TEXT_FORMATS[formatId];
  const parts = await mapInTimeSlices(
    listParts(report, supplierId),
    writePart => writePart(),
    services,
  );
  const fileName = formatFileName(
    [...listFileNameParts(report), nameSuffix],
    extension,
  );
  await services.fileSender.shareFile(
    await services.fileCache.writeTextFile({
      fileName,
      mimeType,
      text: parts.join(''),
    }),
  );
  return 'done';
}

export function sendExport(
  services: Services,
  choiceId: ExportChoiceId,
  report: Report,
  settings: ExportSettings,
): Promise<SendResult> {
  const isPdf =
    choiceId === 'mailPdf' || choiceId === 'sharePdf' || choiceId === 'print';
  return isPdf
    ? sendPdf(services, choiceId, report, settings)
    : sendTextFile(services, choiceId, report, settings);
}
