import type {Player} from 'types/player';
import type {Season} from 'types/season';
import {translate} from 'i18n';

import {joinDetails} from './details';

export function describeSeason({teamName, year}: Season): string {
  return joinDetails([teamName, String(year)]);
}

export function describePositions({
  positions,
}: Pick<Player, 'positions'>): string {
  return positions
    .map(position => translate(`volleyball.positions.${position}`))
    .join(', ');
}

/** The full name, or "Number 12" for a player without one. */
export function formatRosterName({
  name,
  jersey,
}: Pick<Player, 'name' | 'jersey'>): string {
  return name || translate('roster.unnamedPlayer', {jersey});
}
