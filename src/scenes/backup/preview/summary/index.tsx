import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {formatMatchDate} from 'formatting/dates';
import {joinDetails} from 'formatting/details';
import {describeSeason} from 'formatting/seasons';
import {translate} from 'i18n';
import {isConflict, type Comparison} from 'operations/backup/compareVersions';
import type {RestorePreview} from 'operations/backup/previewRestore';

import {useStyles} from './styles';

const COUNT_COLUMNS = [
  {key: 'added', tone: 'positive'},
  {key: 'newer', tone: 'positive'},
  {key: 'conflict', tone: 'warning'},
  {key: 'identical', tone: 'normal'},
] as const;

interface CountTilesProps {
  subject: string;
  comparisons: readonly Comparison[];
}

function CountTiles({subject, comparisons}: CountTilesProps): ReactElement {
  const styles = useStyles();
  const columnKeys = comparisons.map(comparison =>
    isConflict(comparison) ? 'conflict' : comparison.relation,
  );
  return (
    <View style={styles.group}>
      <Text variant="label" tone="muted">
        {subject}
      </Text>
      <View style={styles.tiles}>
        {COUNT_COLUMNS.map(({key, tone}) => {
          const value = columnKeys.filter(other => other === key).length;
          const column = translate(`backup.preview.counts.${key}`);
          return (
            <View
              key={key}
              accessible
              role="group"
              aria-label={translate('backup.preview.countLabel', {
                subject,
                column,
                value,
              })}
              style={styles.tile}>
              <Text variant="title" tone={value > 0 ? tone : 'muted'}>
                {value}
              </Text>
              <Text variant="caption" tone="muted">
                {column}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

export function PreviewSummary({
  preview: {season, matches, createdAt},
  players,
}: {
  preview: RestorePreview;
  players: readonly Comparison[];
}): ReactElement {
  return (
    <Panel
      title={season.incoming.value.name}
      hint={joinDetails([
        describeSeason(season.incoming.value),
        translate('backup.preview.createdAt', {
          date: formatMatchDate(createdAt),
        }),
      ])}>
      <CountTiles
        subject={translate('backup.preview.matches')}
        comparisons={matches}
      />
      <CountTiles
        subject={translate('backup.preview.players')}
        comparisons={players}
      />
    </Panel>
  );
}
