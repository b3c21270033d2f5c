import type {ClassifiedTouch, RallyAnalysis} from 'types/analysis';
import {
  listPlays,
  type MatchSource,
  type Play,
} from 'exports/shared/matchSource';
import {getTeamCodes} from 'exports/shared/names';
import {getTeamScore} from 'rules/scoring';
import type {AnalyzedSet} from 'stats/analyzeMatch';

import {formatFullName} from './teams';

// Readers parse these sentences, so they follow the format's wording and are not translated.

function formatNames(
  playerIds: readonly string[],
  {playersById}: MatchSource,
): string {
  const names = playerIds.map(playerId => {
    const player = playersById.get(playerId);
    return player ? formatFullName(player) : 'Team';
  });
  return names.join('; ');
}

function describeEnding(
  {touches, cause}: RallyAnalysis,
  source: MatchSource,
): string {
  const nameTouches = (
    isIncluded: (touch: ClassifiedTouch) => boolean,
  ): string =>
    formatNames(
      touches.filter(isIncluded).map(({playerId}) => playerId),
      source,
    );
  const scorers = nameTouches(({result}) => result === 'point');
  const erringPlayer = nameTouches(
    ({result}) => result === 'error' || result === 'blocked',
  );
  const assistingPlayer = nameTouches(({isAssist}) => isAssist);
  switch (cause) {
    case 'kill':
      return assistingPlayer
        ? `Kill by ${scorers} (from ${assistingPlayer}).`
        : `Kill by ${scorers}.`;
    case 'ace':
      return `Service ace (${erringPlayer}).`;
    case 'block':
      return `Attack error by ${erringPlayer} (block by ${scorers}).`;
    case 'serveError':
      return 'Service error.';
    case 'attackError':
      return `Attack error by ${erringPlayer}.`;
    case 'ballHandlingError':
      return `Bad set by ${erringPlayer}.`;
    default:
      return 'Point awarded.';
  }
}

/** Substitutions are left out, because no sample shows their wording. */
function buildPlayAttributes(
  {event, after, analysis}: Play,
  source: MatchSource,
): object[] {
  const teamCodes = getTeamCodes(source.teamNames);
  const scores = {
    vscore: getTeamScore(after, source.visitingTeam),
    hscore: getTeamScore(after, source.homeTeam),
  };
  if (event.type === 'rally' && analysis && event.pointTo) {
    const server = formatNames(
      analysis.touches.slice(0, 1).map(({playerId}) => playerId),
      source,
    );
    return [
      {
        serveteam: teamCodes[event.servingTeam],
        point: teamCodes[event.pointTo],
        ...scores,
        text: `[${server}] ${describeEnding(analysis, source)}`,
      },
    ];
  }
  if (event.type === 'barePoint') {
    return [
      {point: teamCodes[event.pointTo], ...scores, text: 'Point awarded.'},
    ];
  }
  if (event.type === 'timeout') {
    return [
      {
        serveteam: teamCodes[after.servingTeam],
        text: `Timeout ${source.teamNames[event.team]}.`,
      },
    ];
  }
  return [];
}

function listSetPlayAttributes(
  set: AnalyzedSet,
  source: MatchSource,
): object[] {
  const {lineup, recorded} = set.state.log;
  const starters = {
    text: `${getTeamCodes(source.teamNames).us} starters: ${formatNames(lineup, source)}.`,
  };
  return recorded
    ? [
        starters,
        ...listPlays(set).flatMap(play => buildPlayAttributes(play, source)),
      ]
    : [];
}

export function buildPlays(source: MatchSource): object {
  let playCount = 0;
  return {
    attributes: {format: 'summary'},
    game: source.sets.map((set, index) => ({
      attributes: {number: index + 1},
      play: listSetPlayAttributes(set, source).map(attributes => {
        playCount += 1;
        return {attributes: {number: playCount, ...attributes}};
      }),
    })),
  };
}
