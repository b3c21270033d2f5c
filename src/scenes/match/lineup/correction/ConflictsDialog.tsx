import type {ReactElement} from 'react';

import type {Conflict, ConflictCode} from 'types/state';
import {Button} from 'components/Button';
import {Dialog} from 'components/Dialog';
import {Notice} from 'components/Notice';
import {Text} from 'components/Text';
import {translate} from 'i18n';

/** The conflicts that a corrected line-up can cause. It never changes a score. */
const LINEUP_CONFLICT_CODES = [
  'serveOrder',
  'playerNotOnCourt',
  'invalidSubstitution',
] as const;

interface ConflictsDialogProps {
  conflicts: readonly Conflict[];
  onSave: () => void;
  onSaveAndRerotate: () => void;
  onDismiss: () => void;
}

export function ConflictsDialog({
  conflicts,
  onSave,
  onSaveAndRerotate,
  onDismiss,
}: ConflictsDialogProps): ReactElement {
  const countConflicts = (code: ConflictCode): number =>
    conflicts.filter(conflict => conflict.code === code).length;
  const canRerotate = countConflicts('serveOrder') > 0;
  return (
    <Dialog
      title={translate('lineup.correction.conflictsTitle')}
      message={translate('lineup.correction.conflictsHint')}
      dismissLabel={translate('common.cancel')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button
            tone={canRerotate ? 'dark' : 'accent'}
            label={translate('lineup.correction.saveAnyway')}
            onPress={onSave}
          />
          {canRerotate && (
            <Button
              tone="accent"
              label={translate('lineup.correction.rerotate')}
              onPress={onSaveAndRerotate}
            />
          )}
        </>
      }>
      {LINEUP_CONFLICT_CODES.filter(code => countConflicts(code) > 0).map(
        code => (
          <Notice
            key={code}
            tone="warning"
            message={translate(`lineup.correction.conflicts.${code}`, {
              count: countConflicts(code),
            })}
          />
        ),
      )}
      {canRerotate && (
        <Text tone="muted">{translate('lineup.correction.rerotateHint')}</Text>
      )}
    </Dialog>
  );
}
