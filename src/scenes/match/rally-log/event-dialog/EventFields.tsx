import type {ReactElement} from 'react';

import {BARE_POINT_CAUSES} from 'types/events';
import {TEAMS, type Team} from 'types/rally';
import {ChoiceGroup} from 'components/ChoiceGroup';
import {translate} from 'i18n';
import {getSnapshotAt, type LogPosition} from 'rules/logPosition';
import type {EditableEvent} from 'scenes/match/rally-log/dialogRequests';
import {ScoreSteppers} from 'scenes/match/rally-log/ScoreSteppers';
import type {RepairedMatch} from 'scenes/match/repair/useRepairedMatch';
import {ServePicker} from 'scenes/match/shared/ServePicker';

import {SubstitutionFields} from './SubstitutionFields';

export interface EventFieldsProps<Event> {
  match: RepairedMatch;
  position: LogPosition;
  event: Event;
  onChange: (event: Event) => void;
}

export function EventFields(
  props: EventFieldsProps<EditableEvent>,
): ReactElement {
  const {match, position, event, onChange} = props;
  const {teamNames, playersById} = match;
  const teamOptions = TEAMS.map(team => ({
    value: team,
    label: teamNames[team],
  }));
  const court = {
    snapshot: getSnapshotAt(position),
    playersById,
    teamNames,
  };
  switch (event.type) {
    case 'substitution':
      return <SubstitutionFields {...props} event={event} />;
    case 'timeout':
      return (
        <ChoiceGroup
          label={translate('rallyLog.fields.calledBy')}
          options={teamOptions}
          value={event.team}
          onSelect={team => onChange({...event, team})}
        />
      );
    case 'barePoint':
      return (
        <>
          <ChoiceGroup
            label={translate('rallyLog.fields.pointTo')}
            options={teamOptions}
            value={event.pointTo}
            onSelect={pointTo => onChange({...event, pointTo})}
          />
          <ChoiceGroup
            label={translate('rallyLog.fields.cause')}
            options={BARE_POINT_CAUSES.map(cause => ({
              value: cause,
              label: translate(`rallyLog.fields.causes.${cause}`),
            }))}
            value={event.cause}
            onSelect={cause => onChange({...event, cause})}
          />
        </>
      );
    case 'rotationFix':
      return (
        <ServePicker
          {...court}
          value={event}
          onChange={serve => onChange({...event, ...serve})}
        />
      );
    case 'scoreAdjustment':
      return (
        <>
          <ScoreSteppers
            score={{us: event.usScore, them: event.themScore}}
            teamNames={teamNames}
            onChange={({us, them}) =>
              onChange({...event, usScore: us, themScore: them})
            }
          />
          <ServePicker
            {...court}
            value={event}
            onChange={serve => onChange({...event, ...serve})}
          />
        </>
      );
    case 'setEnd':
      return (
        <ChoiceGroup<Team | null>
          label={translate('rallyLog.fields.winner')}
          options={[
            ...teamOptions,
            {value: null, label: translate('rallyLog.fields.nobody')},
          ]}
          value={event.winner}
          onSelect={winner => onChange({...event, winner})}
        />
      );
  }
}
