import type {ReactElement} from 'react';

import {EmptyState} from 'components/EmptyState';
import {ListRow} from 'components/ListRow';
import {Panel} from 'components/Panel';
import {useSeasonListQuery} from 'context/seasons';
import {describeSeason} from 'formatting/seasons';
import {translate} from 'i18n';
import {QueryContent} from 'scenes/shared/QueryContent';

interface OtherSeasonsProps {
  /** The season that receives the players. */
  seasonId: string;
  onPickSeason: (seasonId: string) => void;
}

export function OtherSeasons({
  seasonId,
  onPickSeason,
}: OtherSeasonsProps): ReactElement {
  return (
    <QueryContent query={useSeasonListQuery()}>
      {seasons => {
        const otherSeasons = seasons.filter(({id}) => id !== seasonId);
        return (
          <Panel title={translate('rosterImport.season.title')}>
            {otherSeasons.map(season => (
              <ListRow
                key={season.id}
                title={season.name}
                subtitle={describeSeason(season)}
                onPress={() => onPickSeason(season.id)}
              />
            ))}
            {otherSeasons.length === 0 && (
              <EmptyState
                title={translate('rosterImport.season.emptyTitle')}
                hint={translate('rosterImport.season.emptyHint')}
              />
            )}
          </Panel>
        );
      }}
    </QueryContent>
  );
}
