import type {ReactElement} from 'react';

import {Notice} from 'components/Notice';
import {translate} from 'i18n';
import {isStorageError} from 'repositories/errors';

import {ShareDatabaseButton} from './storage-failure/ShareDatabaseButton';

interface FailureNoticeProps {
  error: Error;
  title: string;
  /** Shown unless `error` means that the database is damaged. */
  message: string;
}

export function FailureNotice({
  error,
  title,
  message,
}: FailureNoticeProps): ReactElement {
  if (!isStorageError(error)) {
    return <Notice tone="error" title={title} message={message} />;
  }
  return (
    <>
      <Notice
        tone="error"
        title={translate('startup.damagedDatabase.title')}
        message={translate('startup.damagedDatabase.hint')}
      />
      <ShareDatabaseButton />
    </>
  );
}
