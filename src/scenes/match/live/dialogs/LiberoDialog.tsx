import Check from 'lucide-react-native/icons/check';
import {useState, type ReactElement} from 'react';

import type {Refusal} from 'types/refusal';
import {Button} from 'components/Button';
import {ChoiceGroup} from 'components/ChoiceGroup';
import {Dialog} from 'components/Dialog';
import {useMatchState} from 'context/match';
import {formatPlayerId} from 'formatting/names';
import {translate} from 'i18n';
import {createLiberoAction} from 'operations/liberoChange';
import {listAvailableLiberoIds} from 'rules/availablePlayers';
import {findReplacedPlayerId} from 'rules/libero';
import {BACK_ROW_ZONES, getPlayerInZone} from 'rules/rotation';
import {useBoard} from 'scenes/match/live/board/context';
import {getLastSet} from 'scenes/match/live/model/liveView';
import {RefusalNotice} from 'scenes/shared/RefusalNotice';

import type {LiveDialogProps} from './types';

export function LiberoDialog({
  onClose,
  onEditLineup,
}: LiveDialogProps): ReactElement {
  const {recorder, playersById} = useBoard();
  const state = useMatchState(recorder);
  const {current, log} = getLastSet(state);
  const liberoIds = listAvailableLiberoIds(current, log);
  const [liberoId, setLiberoId] = useState(
    current.activeLiberoId ?? liberoIds[0],
  );
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const title = translate('live.menu.libero');
  if (liberoId === undefined) {
    return (
      <Dialog
        title={title}
        message={translate('live.libero.noLibero')}
        onDismiss={onClose}
        actions={
          <Button
            tone="accent"
            label={translate('live.libero.editLineup')}
            onPress={onEditLineup}
          />
        }
      />
    );
  }

  const replacedPlayerId = findReplacedPlayerId(current);
  const changeLibero = (replacedId: string | null): void => {
    const result = recorder.dispatch(
      createLiberoAction(liberoId, replacedId, current.lineup, playersById),
    );
    setRefusal(result);
    if (result === null) {
      onClose();
    }
  };
  return (
    <Dialog
      title={title}
      message={translate('live.libero.message')}
      onDismiss={onClose}
      actions={
        replacedPlayerId !== null && (
          <Button
            tone="mauve"
            label={translate('live.libero.takeOff')}
            onPress={() => changeLibero(null)}
          />
        )
      }>
      {refusal && <RefusalNotice refusal={refusal} match={state.log.match} />}
      {liberoIds.length > 1 && (
        <ChoiceGroup
          label={translate('live.libero.which')}
          options={liberoIds.map(id => ({
            value: id,
            label: formatPlayerId(id, playersById),
          }))}
          value={liberoId}
          onSelect={setLiberoId}
        />
      )}
      {BACK_ROW_ZONES.map(zone =>
        getPlayerInZone(current.lineup, current.rotation, zone),
      ).map(playerId => (
        <Button
          key={playerId}
          icon={playerId === replacedPlayerId ? Check : undefined}
          label={translate('live.libero.replace', {
            player: formatPlayerId(playerId, playersById),
          })}
          onPress={() => changeLibero(playerId)}
        />
      ))}
    </Dialog>
  );
}
