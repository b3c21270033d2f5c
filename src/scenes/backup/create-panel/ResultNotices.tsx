import type {ReactElement} from 'react';

import {Notice} from 'components/Notice';
import {formatMatchLabel} from 'formatting/matchLabels';
import {translate} from 'i18n';
import type {SharedBackup} from 'operations/backup/shareBackup';
import {ShareDatabaseButton} from 'scenes/backup/storage-failure/ShareDatabaseButton';

export function ResultNotices({
  status,
  fileName,
  matchCount,
  unreadableMatches,
}: SharedBackup): ReactElement {
  if (status === 'cancelled') {
    return <Notice message={translate('backup.create.cancelled')} />;
  }
  return (
    <>
      <Notice
        title={translate('backup.create.sharedTitle')}
        message={translate('backup.create.shared', {
          fileName,
          matches: translate('backup.matchCount', {count: matchCount}),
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
