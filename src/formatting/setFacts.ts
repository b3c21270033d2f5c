import type {PlayersById} from 'types/player';
import {PASS_RATINGS} from 'types/rally';
import type {SetState} from 'types/state';
import {translate} from 'i18n';
import type {Momentum} from 'stats/momentum';
import type {PlayerCounts, RatingCounts} from 'stats/playerCounts';
import {
  countPlayerBlocks,
  getFullyRecordedAttack,
  getRatingAverage,
} from 'stats/ratios';
import {
  MIN_PATTERN_SAMPLE_SIZE,
  type OpponentKillFacts,
  type RankedPlayer,
  type ReceptionFacts,
} from 'stats/setFacts';
import type {PointCause} from 'stats/totals';

import {formatPlayerId} from './names';
import {formatDecimal, formatScore} from './numbers';

/** One fact of the timeout card, in words. */
export interface FactText {
  label: string;
  headline: string;
  details: string[];
  figure?: {value: string; unit?: string};
}

// The card does not scroll, so its lists are bounded.
const MAX_CAUSE_COUNT = 3;
const MAX_LISTED_PLAYER_COUNT = 2;

function formatCause(cause: PointCause, count: number): string {
  return translate(`timeout.causes.${cause}`, {count});
}

/** No line for no players. */
function listPlayerLines(
  players: readonly RankedPlayer[],
  playersById: PlayersById,
): string[] {
  const names = players
    .slice(0, MAX_LISTED_PLAYER_COUNT)
    .map(({playerId, value}) =>
      translate('timeout.playerCount', {
        player: formatPlayerId(playerId, playersById),
        value,
      }),
    );
  return names.length === 0 ? [] : [names.join(', ')];
}

function describeCauses({causes, leadingTeam}: Momentum): string {
  const phrases = causes
    .slice(0, MAX_CAUSE_COUNT)
    .map(({cause, count}) => formatCause(cause, count));
  const otherCount = causes
    .slice(MAX_CAUSE_COUNT)
    .reduce((sum, {count}) => sum + count, 0);
  if (otherCount > 0) {
    phrases.push(
      translate('timeout.momentum.otherCauses', {count: otherCount}),
    );
  }
  return translate(`timeout.momentum.causeList.${leadingTeam}`, {
    causes: phrases.join(', '),
  });
}

export function describeMomentum(
  momentum: Momentum | null,
  setStatus: SetState['status'],
): FactText {
  if (momentum === null) {
    return {
      label: translate('timeout.momentum.emptyLabel'),
      headline: translate('timeout.momentum.empty'),
      details: [],
    };
  }
  const {isRun, start, points, leadingTeam} = momentum;
  return {
    label: translate(
      isRun && setStatus === 'final'
        ? 'timeout.momentum.longestRun'
        : 'timeout.momentum.since',
      {score: formatScore(start.usScore, start.themScore)},
    ),
    headline: isRun
      ? translate(`timeout.momentum.run.${leadingTeam}`)
      : translate('timeout.momentum.latest', {count: points.us + points.them}),
    details: [describeCauses(momentum)],
    figure: {value: formatScore(points.us, points.them)},
  };
}

function describePassRatings(ratings: RatingCounts): string {
  const average = getRatingAverage(ratings);
  if (average.denominator === 0) {
    return translate('timeout.reception.unrated');
  }
  if (average.denominator >= MIN_PATTERN_SAMPLE_SIZE) {
    return translate('timeout.reception.average', {
      average: formatDecimal(average, 2),
      ratedCount: average.denominator,
    });
  }
  const everyRating = PASS_RATINGS.flatMap(rating =>
    Array<number>(ratings.byRating[rating] ?? 0).fill(rating),
  );
  return translate('timeout.reception.ratings', {
    ratings: everyRating.join(', '),
  });
}

function describePassing({passRatings, receptionErrors}: PlayerCounts): string {
  const passing = describePassRatings(passRatings);
  return receptionErrors === 0
    ? passing
    : translate('timeout.reception.aced', {passing, count: receptionErrors});
}

/** For a set without tapped passes, in which only aces are known. */
function describeAces(
  {aceCount, acedPlayers}: ReceptionFacts,
  playersById: PlayersById,
): FactText {
  return {
    label: translate('timeout.reception.acesLabel'),
    headline: translate('timeout.reception.empty'),
    details: listPlayerLines(acedPlayers, playersById).map(players =>
      translate('timeout.reception.acedPlayers', {players}),
    ),
    figure: {
      value: String(aceCount),
      unit: translate('timeout.reception.aces', {count: aceCount}),
    },
  };
}

export function describeReception(
  facts: ReceptionFacts,
  playersById: PlayersById,
): FactText {
  const {passers, receptionCount, target} = facts;
  if (passers.length === 0) {
    return describeAces(facts, playersById);
  }
  const label = translate('timeout.reception.label');
  if (target === null) {
    return {
      label,
      headline: translate(
        receptionCount < MIN_PATTERN_SAMPLE_SIZE
          ? 'timeout.tooEarly'
          : 'timeout.reception.spreadOut',
      ),
      details: listPlayerLines(passers, playersById),
      figure: {
        value: String(receptionCount),
        unit: translate('timeout.reception.passes', {count: receptionCount}),
      },
    };
  }
  return {
    label,
    headline: formatPlayerId(target.playerId, playersById),
    details: [
      describePassing(target.counts),
      ...listPlayerLines(passers.slice(1), playersById),
    ],
    figure: {
      value: String(target.value),
      unit: translate('timeout.reception.share', {total: receptionCount}),
    },
  };
}

function describeKills(counts: PlayerCounts): string {
  const {kills, attempts} = counts.attack;
  const killText = formatCause('kill', kills);
  // Endings-only rallies leave the number of swings unknown.
  return getFullyRecordedAttack(counts).attempts === attempts
    ? translate('timeout.scoring.kills', {kills: killText, count: attempts})
    : killText;
}

function describePlayerPoints(counts: PlayerCounts): string {
  const blockCount = countPlayerBlocks(counts);
  return [
    counts.attack.kills > 0 && describeKills(counts),
    counts.aces > 0 && formatCause('ace', counts.aces),
    blockCount > 0 && formatCause('block', blockCount),
  ]
    .filter(Boolean)
    .join(', ');
}

export function describeScorers(
  [topScorer, ...otherScorers]: readonly RankedPlayer[],
  playersById: PlayersById,
): FactText {
  const label = translate('timeout.scoring.label');
  if (topScorer === undefined) {
    return {label, headline: translate('timeout.scoring.empty'), details: []};
  }
  return {
    label,
    headline: formatPlayerId(topScorer.playerId, playersById),
    details: [
      describePlayerPoints(topScorer.counts),
      ...listPlayerLines(otherScorers, playersById),
    ],
    figure: {
      value: String(topScorer.value),
      unit: translate('timeout.scoring.points', {count: topScorer.value}),
    },
  };
}

function describeKillPattern({spots, topZone}: OpponentKillFacts): string {
  if (topZone !== null) {
    return translate(`timeout.kills.zones.${topZone.zone}`);
  }
  if (spots.length === 0) {
    return translate('timeout.kills.unmarked');
  }
  return translate(
    spots.length < MIN_PATTERN_SAMPLE_SIZE
      ? 'timeout.tooEarly'
      : 'timeout.kills.spreadOut',
  );
}

export function describeOpponentKills(facts: OpponentKillFacts): FactText {
  const {killCount, spots, topZone, topHitter} = facts;
  const label = translate('timeout.kills.label');
  if (killCount === 0) {
    return {label, headline: translate('timeout.kills.empty'), details: []};
  }
  const markedCount = spots.length;
  const details = [
    topZone === null
      ? translate('timeout.kills.marked', {
          kills: formatCause('kill', killCount),
          markedCount,
        })
      : translate('timeout.kills.inZone', {
          zone: topZone.zone,
          killCount: topZone.value,
          markedCount,
        }),
  ];
  if (topHitter !== null) {
    details.push(
      translate('timeout.kills.topHitter', {
        number: topHitter.playerId,
        kills: formatCause('kill', topHitter.value),
      }),
    );
  }
  return {label, headline: describeKillPattern(facts), details};
}
