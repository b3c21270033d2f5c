import {translate} from 'i18n';
import type {ScoringRun} from 'stats/scoreFlow';

import {formatScore} from './numbers';

/** "5–0" for our run, "0–5" for theirs. */
export function formatRunScore({start, end}: ScoringRun): string {
  return formatScore(
    end.usScore - start.usScore,
    end.themScore - start.themScore,
  );
}

/** "Set 2 at 10–12". */
export function formatRunStart({start}: ScoringRun, setIndex: number): string {
  return translate('reports.flow.runStart', {
    number: setIndex + 1,
    score: formatScore(start.usScore, start.themScore),
  });
}
