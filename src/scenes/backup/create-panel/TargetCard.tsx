import Share2 from 'lucide-react-native/icons/share-2';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {TONE_STYLES} from 'components/Text/styles';
import {getErrorMessage} from 'formatting/errors';
import {translate} from 'i18n';
import type {BackupTarget} from 'scenes/backup/backupTargets';
import {Card} from 'scenes/backup/Card';
import {FailureNotice} from 'scenes/backup/FailureNotice';
import {ProgressRow} from 'scenes/backup/ProgressRow';
import {useTokens} from 'theme';

import {ResultNotices} from './ResultNotices';
import {useStyles} from './styles';
import {useTargetViewModel} from './useTargetViewModel';

function BackupStatus({count}: {count: number}): ReactElement {
  const styles = useStyles();
  const {iconSize} = useTokens();
  const Icon = count > 0 ? ShieldAlert : ShieldCheck;
  const tone = count > 0 ? 'warning' : 'positive';
  return (
    <View style={styles.status}>
      <Icon size={iconSize} color={TONE_STYLES[tone].color} aria-hidden />
      <Text variant="label" tone={tone} style={styles.statusText}>
        {count > 0
          ? translate('backup.withoutBackup', {count})
          : translate('backup.create.upToDate')}
      </Text>
    </View>
  );
}

export function TargetCard({target}: {target: BackupTarget}): ReactElement {
  const {scope, name, details, withoutBackupCount} = target;
  const viewModel = useTargetViewModel(scope);
  const action = translate(
    scope.matchId === undefined
      ? 'backup.create.season'
      : 'backup.create.match',
  );
  return (
    <Card>
      <View>
        <Text variant="heading">{name}</Text>
        <Text variant="caption" tone="muted">
          {details}
        </Text>
      </View>
      {withoutBackupCount !== null && (
        <BackupStatus count={withoutBackupCount} />
      )}
      {viewModel.isBackingUp ? (
        <ProgressRow task="backingUp" progress={viewModel.progress} />
      ) : (
        <Button
          tone="accent"
          icon={Share2}
          label={action}
          aria-label={translate('backup.create.buttonLabel', {action, name})}
          disabled={viewModel.isDisabled}
          onPress={viewModel.onBackUp}
        />
      )}
      {viewModel.result && (
        <ResultNotices
          result={viewModel.result}
          onConfirmSaved={viewModel.onConfirmSaved}
        />
      )}
      {viewModel.error && (
        <FailureNotice
          error={viewModel.error}
          title={translate('backup.create.failedTitle')}
          message={getErrorMessage(viewModel.error)}
        />
      )}
    </Card>
  );
}
