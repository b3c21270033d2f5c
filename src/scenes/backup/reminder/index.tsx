import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {translate} from 'i18n';

import {useBackupReminderViewModel} from './useBackupReminderViewModel';

/** Renders nothing while every final match has an up-to-date backup. */
export function BackupReminder(): ReactElement | null {
  const {matchCount, onOpenBackup} = useBackupReminderViewModel();
  if (matchCount === 0) {
    return null;
  }
  return (
    <Notice
      message={translate('backup.withoutBackup', {count: matchCount})}
      action={
        <Button
          tone="outline"
          label={translate('backup.backUpNow')}
          onPress={onOpenBackup}
        />
      }
    />
  );
}
