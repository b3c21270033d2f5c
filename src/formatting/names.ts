import type {Player, PlayersById} from 'types/player';
import {OPPONENT_ID, type Team} from 'types/rally';
import type {Season} from 'types/season';
import {translate} from 'i18n';

const NAME_SUFFIX_PATTERN = /,?\s+(jr|sr|ii|iii|iv)\.?$/i;
/** A surname from its first particle, as in "Van Dyke". "Le" and "Di" are omitted because they are also given names. */
const PARTICLE_SURNAME_PATTERN =
  /\s((?:da|de|del|dela|dos|du|la|st\.?|van|vander|von)\s.+)$/i;

/** "Ana Ortiz", "Ortiz, Ana" and "Ana Ortiz, Jr." all give "Ortiz". "Ana O." stays whole. */
export function getShortName({name}: Pick<Player, 'name'>): string {
  const [beforeComma = '', afterComma] = name
    .replace(NAME_SUFFIX_PATTERN, '')
    .split(',');
  const lastWord = beforeComma.trim().split(/\s+/).at(-1) ?? '';
  return afterComma !== undefined || /^[A-Z]\.?$/.test(lastWord)
    ? beforeComma.trim()
    : (PARTICLE_SURNAME_PATTERN.exec(beforeComma)?.[1] ?? lastWord);
}

/** "12 Ortiz". */
export function formatPlayer(player: Player): string {
  return `${player.jersey} ${getShortName(player)}`.trim();
}

/** Also names the opponent and the Team row. */
export function formatPlayerId(
  playerId: string,
  playersById: PlayersById,
): string {
  const player = playersById.get(playerId);
  if (player) {
    return formatPlayer(player);
  }
  return translate(
    playerId === OPPONENT_ID ? 'volleyball.opponent' : 'common.team',
  );
}

export function formatTeamName({teamName}: Season): string {
  return teamName || translate('common.us');
}

export function getTeamNames(
  season: Season,
  opponent: string,
): Record<Team, string> {
  return {us: formatTeamName(season), them: opponent};
}
