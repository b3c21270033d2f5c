import type {Team} from 'types/rally';
import type {MatchState, SetState} from 'types/state';
import {translate} from 'i18n';
import type {ConflictGroup} from 'rules/conflictGroups';
import type {RepairEffects} from 'rules/repairEffects';
import {getMatchResult} from 'rules/scoring';

import {describeServe, formatEntryName} from './logEntries';
import {formatScore} from './numbers';

export function formatSetScore({current}: SetState): string {
  return formatScore(current.usScore, current.themScore);
}

/** "Won 3–1" or "In play, sets 1–0". */
export function formatMatchStanding({status, setsWon}: MatchState): string {
  const sets = formatScore(setsWon.us, setsWon.them);
  return status === 'final'
    ? `${translate(`volleyball.results.${getMatchResult(setsWon)}`)} ${sets}`
    : translate('rallyLog.matchInPlay', {sets});
}

/** The group's first conflict in plain words, and how many more there are. */
export function describeConflictGroup({
  code,
  set,
  entries,
}: ConflictGroup): string {
  const [entry, ...laterEntries] = entries;
  const key = `rallyLog.conflicts.summaries.${code}` as const;
  if (entry === undefined) {
    return translate(key, {
      number: set.log.index + 1,
      score: formatSetScore(set),
    });
  }
  const {event, before} = entry;
  const summary = translate(key, {
    entry: formatEntryName(entry),
    score: formatScore(before.usScore, before.themScore),
    expectedServe: describeServe(before),
    recordedServe: describeServe(event.type === 'rally' ? event : before),
  });
  return laterEntries.length === 0
    ? summary
    : `${summary} ${translate('rallyLog.conflicts.more', {count: laterEntries.length})}`;
}

export function describeScoreEffect({
  setBefore,
  setAfter,
  changesScore,
}: RepairEffects): string {
  return translate(
    changesScore
      ? 'rallyLog.effects.scoreChanges'
      : 'rallyLog.effects.scoreStays',
    {
      number: setAfter.log.index + 1,
      before: formatSetScore(setBefore),
      after: formatSetScore(setAfter),
    },
  );
}

/** What happens to the set's winner and the match's result. Empty when neither changes. */
export function describeResultEffects(
  {before, after, setAfter, changesSetResult}: RepairEffects,
  teamNames: Record<Team, string>,
): string[] {
  const sentences: string[] = [];
  if (changesSetResult) {
    sentences.push(
      setAfter.winner === null
        ? translate('rallyLog.effects.noSetWinner')
        : translate('rallyLog.effects.setWinner', {
            team: teamNames[setAfter.winner],
          }),
    );
  }
  const standings = {
    before: formatMatchStanding(before),
    after: formatMatchStanding(after),
  };
  if (standings.before !== standings.after) {
    sentences.push(translate('rallyLog.effects.matchChanges', standings));
  }
  return sentences;
}
