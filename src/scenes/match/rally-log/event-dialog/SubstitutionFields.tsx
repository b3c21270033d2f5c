import type {ReactElement} from 'react';

import type {Substitution} from 'types/events';
import type {Player} from 'types/player';
import {ChoiceGroup, type ChoiceOption} from 'components/ChoiceGroup';
import {Toggle} from 'components/Toggle';
import {formatPlayer} from 'formatting/names';
import {translate} from 'i18n';
import {getSnapshotAt} from 'rules/logPosition';

import type {EventFieldsProps} from './EventFields';

function createPlayerOption(player: Player): ChoiceOption<string> {
  return {value: player.id, label: formatPlayer(player)};
}

export function SubstitutionFields({
  match: {players},
  position,
  event,
  onChange,
}: EventFieldsProps<Substitution>): ReactElement {
  const {lineup} = getSnapshotAt(position);
  const {liberoIds} = position.set.log;
  // Inactive players are offered too: they may have left the team since this match.
  const benchPlayers = players.filter(
    ({id}) => !lineup.includes(id) && (event.injury || !liberoIds.includes(id)),
  );
  const toggleInjury = (injury: boolean): void =>
    onChange({
      ...event,
      injury,
      // A libero can be substituted in only for an injured player.
      inId: liberoIds.includes(event.inId) ? '' : event.inId,
    });
  return (
    <>
      <ChoiceGroup
        label={translate('rallyLog.fields.outgoing')}
        options={players
          .filter(({id}) => lineup.includes(id))
          .map(createPlayerOption)}
        value={event.outId}
        onSelect={outId => onChange({...event, outId})}
      />
      <ChoiceGroup
        label={translate('rallyLog.fields.incoming')}
        hint={
          benchPlayers.length === 0
            ? translate('rallyLog.fields.emptyBench')
            : undefined
        }
        options={benchPlayers.map(createPlayerOption)}
        value={event.inId}
        onSelect={inId => onChange({...event, inId})}
      />
      <Toggle
        label={translate('rallyLog.fields.injury')}
        value={event.injury}
        onChange={toggleInjury}
      />
    </>
  );
}
