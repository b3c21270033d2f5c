import type {MatchLabel} from 'types/backup';
import {translate} from 'i18n';

import {formatMatchDate} from './dates';

/** "Eastside (Tue, Sep 1, 2026)". */
export function formatMatchLabel({opponent, date}: MatchLabel): string {
  return translate('backup.matchLabel', {
    opponent,
    date: formatMatchDate(date),
  });
}
