import type {ReactElement} from 'react';

import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import type {BackupTarget} from 'scenes/backup/backupTargets';

import {TargetCard} from './TargetCard';

export function CreatePanel({
  targets,
}: {
  targets: readonly BackupTarget[];
}): ReactElement {
  return (
    <Panel
      title={translate('backup.create.title')}
      hint={translate('backup.create.hint')}>
      {targets.length === 0 && (
        <Text tone="muted">{translate('backup.create.noSeasons')}</Text>
      )}
      {targets.map(target => (
        <TargetCard
          key={target.scope.matchId ?? target.scope.seasonId}
          target={target}
        />
      ))}
    </Panel>
  );
}
