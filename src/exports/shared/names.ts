import removeAccents from 'remove-accents';

import type {Player} from 'types/player';
import type {Team} from 'types/rally';
import {getShortName} from 'formatting/names';

const TEAM_CODE_LENGTH = 3;

/** A player without a name gets "#12" as the last name. */
export function splitPlayerName(player: Player): {
  firstName: string;
  lastName: string;
} {
  const lastName = getShortName(player);
  const index = player.name.lastIndexOf(lastName);
  const otherWords =
    `${player.name.slice(0, index)} ${player.name.slice(index + lastName.length)}`.split(
      /[\s,]+/,
    );
  return {
    firstName: otherWords.filter(Boolean).join(' '),
    lastName: lastName || `#${player.jersey}`,
  };
}

/** Short upper-case codes that always differ from each other. */
export function getTeamCodes(
  teamNames: Record<Team, string>,
): Record<Team, string> {
  const abbreviateName = (name: string): string =>
    removeAccents(name)
      .toUpperCase()
      .replace(/[^A-Z0-9]/g, '')
      .slice(0, TEAM_CODE_LENGTH);
  const us = abbreviateName(teamNames.us) || 'US';
  const them = abbreviateName(teamNames.them) || 'OPP';
  return {us, them: them === us ? `${them}2` : them};
}
