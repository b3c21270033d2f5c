import type {Player, PlayersById} from 'types/player';

export function indexPlayersById(players: readonly Player[]): PlayersById {
  return new Map(players.map(player => [player.id, player]));
}
