import type {ReactElement} from 'react';

import type {Player} from 'types/player';
import {EmptyState} from 'components/EmptyState';
import {JerseyBadge} from 'components/JerseyBadge';
import {ListRow} from 'components/ListRow';
import {Text} from 'components/Text';
import {joinDetails} from 'formatting/details';
import {describePositions, formatRosterName} from 'formatting/seasons';
import {translate} from 'i18n';

import {CardList} from './card-list';

interface RosterListProps {
  players: readonly Player[];
  missingPlayerCount: number;
  onEditPlayer: (playerId: string) => void;
}

export function RosterList({
  players,
  missingPlayerCount,
  onEditPlayer,
}: RosterListProps): ReactElement {
  const activePlayers = players.filter(({active}) => active);
  const inactivePlayers = players.filter(({active}) => !active);
  const summary = joinDetails([
    translate('roster.playerCount', {count: players.length}),
    inactivePlayers.length > 0
      ? translate('roster.inactiveCount', {count: inactivePlayers.length})
      : '',
    missingPlayerCount > 0
      ? translate('roster.missingPlayers', {count: missingPlayerCount})
      : '',
  ]);
  return (
    <CardList
      items={[...activePlayers, ...inactivePlayers]}
      summary={summary}
      emptyState={
        <EmptyState
          title={translate('roster.empty.title')}
          hint={translate('roster.empty.hint')}
        />
      }
      renderCard={player => (
        <ListRow
          leading={
            <JerseyBadge
              jersey={player.jersey}
              isLibero={player.positions.includes('L')}
            />
          }
          title={formatRosterName(player)}
          subtitle={describePositions(player)}
          trailing={
            player.active ? undefined : (
              <Text variant="label" tone="warning">
                {translate('roster.inactive')}
              </Text>
            )
          }
          onPress={() => onEditPlayer(player.id)}
        />
      )}
    />
  );
}
