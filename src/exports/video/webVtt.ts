import {format} from 'date-fns/format';
import {millisecondsToHours} from 'date-fns/millisecondsToHours';
import {millisecondsInHour} from 'date-fns/constants';
import escapeHtml from 'escape-html';

import {getMatchSource} from 'exports/shared/matchSource';
import {replaceControlCharacters} from 'exports/shared/xml';
import {formatScore} from 'formatting/numbers';
import {describeRally} from 'formatting/rallies';
import {translate} from 'i18n';
import type {Report} from 'stats/report';
import {listClips} from 'stats/clips';

function formatTimestamp(milliseconds: number): string {
  const hours = String(millisecondsToHours(milliseconds)).padStart(2, '0');
  return `${hours}:${format(new Date(2000, 0, 1, 0, 0, 0, milliseconds % millisecondsInHour), 'mm:ss.SSS')}`;
}

export function writeWebVtt(report: Report): string {
  const {sets, playersById} = getMatchSource(report);
  const cues = listClips(sets).map(
    ({set, entry: {after}, analysis, startMs, endMs}) => {
      const text = translate('exportFiles.subtitle', {
        setNumber: set.index + 1,
        score: formatScore(after.usScore, after.themScore),
        rally: describeRally(analysis, playersById),
      });
      return [
        `s${set.index + 1}-r${after.rallySeq}`,
        `${formatTimestamp(startMs)} --> ${formatTimestamp(endMs)}`,
        escapeHtml(replaceControlCharacters(text)),
      ].join('\n');
    },
  );
  return `${['WEBVTT', ...cues].join('\n\n')}\n`;
}
