import {useState, type ReactElement} from 'react';

import {Button} from 'components/Button';
import {formatEntryName} from 'formatting/logEntries';
import {translate} from 'i18n';
import {createSaveAction} from 'operations/repairs';
import {getSnapshotAt, type LogPosition} from 'rules/logPosition';
import {checkCourtPresence} from 'rules/substitutions';
import type {EditableEvent} from 'scenes/match/rally-log/dialogRequests';
import type {LogCommands} from 'scenes/match/rally-log/useLogCommands';
import {RepairDialog} from 'scenes/match/repair/RepairDialog';
import type {RepairedMatch} from 'scenes/match/repair/useRepairedMatch';

import {EventFields} from './EventFields';

interface EventDialogProps {
  match: RepairedMatch;
  position: LogPosition;
  /** The event at `position`, or a new one to insert there. */
  event: EditableEvent;
  commands: LogCommands;
}

export function EventDialog({
  match,
  position,
  event,
  commands,
}: EventDialogProps): ReactElement {
  const [draft, setDraft] = useState(event);
  const {set} = position;
  const snapshot = getSnapshotAt(position);
  const storedEntry = set.entries.find(entry => entry.event === event);
  const isComplete =
    draft.type !== 'substitution' ||
    (match.playersById.has(draft.inId) &&
      checkCourtPresence(snapshot, draft) === null);
  const canSave = isComplete && draft !== storedEntry?.event;
  return (
    <RepairDialog
      match={match}
      title={formatEntryName({event, before: snapshot, after: snapshot})}
      setIndex={set.log.index}
      actions={canSave ? [createSaveAction(position, draft)] : []}
      secondaryButton={
        storedEntry && (
          <Button
            tone="mauve"
            label={translate('common.delete')}
            onPress={() => commands.deleteEntry(set, storedEntry)}
          />
        )
      }
      onApplied={commands.closeDialog}
      onDismiss={commands.closeDialog}>
      <EventFields
        match={match}
        position={position}
        event={draft}
        onChange={setDraft}
      />
    </RepairDialog>
  );
}
