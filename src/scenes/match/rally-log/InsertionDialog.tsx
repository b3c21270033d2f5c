import type {ReactElement} from 'react';

import {Dialog} from 'components/Dialog';
import {ListRow} from 'components/ListRow';
import {formatScore} from 'formatting/numbers';
import {translate} from 'i18n';
import {getSnapshotAt, type LogPosition} from 'rules/logPosition';

import {INSERTABLE_TYPES} from './dialogRequests';
import {EventIcon} from './EventIcon';
import type {LogCommands} from './useLogCommands';

export function InsertionDialog({
  position,
  commands,
}: {
  position: LogPosition;
  commands: LogCommands;
}): ReactElement {
  const {usScore, themScore} = getSnapshotAt(position);
  return (
    <Dialog
      title={translate('rallyLog.insertion.title', {
        score: formatScore(usScore, themScore),
      })}
      dismissLabel={translate('common.cancel')}
      onDismiss={commands.closeDialog}>
      {INSERTABLE_TYPES.map(type => (
        <ListRow
          key={type}
          leading={<EventIcon type={type} />}
          title={translate(`rallyLog.events.types.${type}`)}
          subtitle={translate(`rallyLog.insertion.hints.${type}`)}
          onPress={() => commands.insertEvent(type, position)}
        />
      ))}
    </Dialog>
  );
}
