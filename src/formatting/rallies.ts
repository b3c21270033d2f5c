import type {RallyAnalysis} from 'types/analysis';
import type {PlayersById} from 'types/player';
import {translate} from 'i18n';

import {formatPlayerId} from './names';

/** A rally in words, such as "Kill by 12 Ortiz, assist 5 Lund". */
export function describeRally(
  {rally: {outcome, pointTo}, touches, cause}: RallyAnalysis,
  playersById: PlayersById,
): string {
  if (pointTo === null || cause === null) {
    return translate(
      outcome === null ? 'volleyball.rally.open' : 'volleyball.rally.replay',
    );
  }
  const creditedTouches = touches.filter(
    ({team, result}) =>
      team === 'us' && result !== 'inPlay' && result !== 'dead',
  );
  const player = creditedTouches
    .map(({playerId}) => formatPlayerId(playerId, playersById))
    .join(', ');
  const assist = touches.find(({isAssist}) => isAssist);
  if (assist) {
    return translate('volleyball.rally.assistedKill', {
      player,
      assist: formatPlayerId(assist.playerId, playersById),
    });
  }
  const failedDefense =
    pointTo === 'them' && cause === 'kill' ? creditedTouches[0] : undefined;
  if (failedDefense) {
    return translate(
      failedDefense.kind === 'block'
        ? 'volleyball.rally.blockError'
        : 'volleyball.rally.digError',
      {player},
    );
  }
  return translate(`volleyball.rally.${pointTo}.${cause}`, {player});
}
