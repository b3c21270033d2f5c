import type {ReactElement} from 'react';

import type {MatchSummary} from 'types/match';
import {Notice} from 'components/Notice';
import {formatMatchDate} from 'formatting/dates';
import {translate} from 'i18n';

/** Names the matches that `useAnalyzedMatches` had to skip. */
export function UnreadableMatchesNotice({
  matches,
}: {
  matches: readonly MatchSummary[];
}): ReactElement | null {
  if (matches.length === 0) {
    return null;
  }
  const matchNames = matches.map(({opponent, date}) =>
    translate('seasonReport.unreadable.match', {
      opponent,
      date: formatMatchDate(date),
    }),
  );
  return (
    <Notice
      tone="warning"
      title={translate('seasonReport.unreadable.title', {
        count: matches.length,
      })}
      message={translate('seasonReport.unreadable.message', {
        matches: matchNames.join('; '),
      })}
    />
  );
}
