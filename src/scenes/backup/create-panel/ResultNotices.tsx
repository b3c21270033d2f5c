import type {ReactElement} from 'react';

import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {formatMatchLabel} from 'formatting/matchLabels';
import {translate} from 'i18n';
import type {SharedBackup} from 'operations/backup/shareBackup';
import {ShareDatabaseButton} from 'scenes/backup/storage-failure/ShareDatabaseButton';

interface ResultNoticesProps {
  result: SharedBackup;
  onConfirmSaved: (backup: SharedBackup) => void;
}

export function ResultNotices({
  result,
  onConfirmSaved,
}: ResultNoticesProps): ReactElement {
  const {status, fileName, matches, unreadableMatches} = result;
  if (status === 'canceled') {
    // Android reports a completed share as canceled unless the receiving app sets a result.
    return (
      <Notice
        tone="warning"
        title={translate('backup.create.canceledTitle')}
        message={translate('backup.create.canceled')}
        action={
          <Button
            tone="outline"
            label={translate('backup.create.confirmSaved')}
            onPress={() => onConfirmSaved(result)}
          />
        }
      />
    );
  }
  return (
    <>
      <Notice
        title={translate('backup.create.sharedTitle')}
        message={translate('backup.create.shared', {
          fileName,
          matches: translate('backup.matchCount', {count: matches.length}),
        })}
      />
      {unreadableMatches.length > 0 && (
        <>
          <Notice
            tone="warning"
            title={translate('backup.create.leftOutTitle', {
              count: unreadableMatches.length,
            })}
            message={unreadableMatches.map(formatMatchLabel).join('\n')}
          />
          <ShareDatabaseButton />
        </>
      )}
    </>
  );
}
