import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {translate} from 'i18n';
import {CardList} from 'scenes/season/overview/card-list';
import {QueryContent} from 'scenes/shared/QueryContent';

import {MatchCard} from './match-card';
import {useMatchListViewModel} from './useMatchListViewModel';

interface MatchListProps {
  seasonId: string;
  needsPlayers: boolean;
  onOpenRoster: () => void;
}

export function MatchList({
  seasonId,
  needsPlayers,
  onOpenRoster,
}: MatchListProps): ReactElement {
  const viewModel = useMatchListViewModel(seasonId);
  const emptyState = (
    <EmptyState
      title={translate('season.noMatches.title')}
      hint={translate(
        needsPlayers ? 'season.noMatches.rosterHint' : 'season.noMatches.hint',
      )}>
      {needsPlayers && (
        <Button
          tone="outline"
          label={translate('season.noMatches.openRoster')}
          onPress={onOpenRoster}
        />
      )}
    </EmptyState>
  );
  return (
    <QueryContent query={viewModel.matchesQuery}>
      {matches => (
        <CardList
          items={matches}
          emptyState={emptyState}
          renderCard={match => (
            <MatchCard
              match={match}
              onOpen={viewModel.onOpenMatch}
              onOpenSettings={viewModel.onOpenSettings}
            />
          )}
        />
      )}
    </QueryContent>
  );
}
