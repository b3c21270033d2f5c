import type {ReactElement} from 'react';

import {SIDES} from 'types/set';
import {ChoiceGroup} from 'components/ChoiceGroup';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {FieldRow} from 'scenes/match/form-screen/FieldRow';

import type {EditorPanelProps} from './LineupPanel';
import {TEAM_OPTIONS} from './teamOptions';

const SIDE_OPTIONS = SIDES.map(value => ({
  value,
  label: translate(`lineup.serve.sides.${value}`),
}));

export function ServePanel({
  editor: {draft, onChange},
  isMidSet = false,
  needsToss = false,
}: EditorPanelProps & {needsToss?: boolean}): ReactElement {
  return (
    <Panel>
      {needsToss && (
        <Text variant="bodyStrong" tone="gold">
          {translate('lineup.serve.tossHint')}
        </Text>
      )}
      <FieldRow>
        <ChoiceGroup
          label={translate(
            isMidSet
              ? 'lineup.serve.currentServer'
              : 'lineup.serve.firstServer',
          )}
          options={TEAM_OPTIONS}
          value={draft.firstServer ?? undefined}
          onSelect={firstServer => onChange({...draft, firstServer})}
        />
        <ChoiceGroup
          label={translate('lineup.serve.ourSide')}
          options={SIDE_OPTIONS}
          value={draft.ourSide}
          onSelect={ourSide => onChange({...draft, ourSide})}
        />
      </FieldRow>
    </Panel>
  );
}
