import type {ReactElement} from 'react';

import {toggleValue} from 'components/ChoiceGroup';
import {translate} from 'i18n';
import {toggleLibero} from 'rules/lineupDraft';
import {LINEUP_SIZE} from 'rules/rotation';

import {RoleField} from './RoleField';
import type {LineupEditor} from './useLineupEditor';

export function RoleFields({
  editor: {draft, players, liberoLimit, onChange},
}: {
  editor: LineupEditor;
}): ReactElement {
  const starters = players.filter(({id}) => draft.lineup.includes(id));
  const bench = players.filter(({id}) => !draft.lineup.includes(id));
  const isCourtFull = starters.length === LINEUP_SIZE;
  return (
    <>
      {liberoLimit > 0 && bench.length > 0 && (
        <RoleField
          title={translate('lineup.roles.libero', {count: liberoLimit})}
          question={translate('lineup.roles.liberoOptions', {
            count: liberoLimit,
          })}
          candidates={bench}
          selectedIds={draft.liberoIds}
          onSelect={id => onChange(toggleLibero(draft, id, liberoLimit))}
        />
      )}
      {isCourtFull && draft.liberoIds.length > 0 && (
        <RoleField
          title={translate('lineup.roles.liberoFor')}
          question={translate('lineup.roles.liberoForOptions')}
          hint={translate('lineup.roles.liberoForHint')}
          emptySummary={translate('lineup.roles.liberoForUnknown')}
          candidates={starters}
          selectedIds={draft.liberoForIds}
          onSelect={id =>
            onChange({
              ...draft,
              liberoForIds: toggleValue(draft.liberoForIds, id),
            })
          }
        />
      )}
      {isCourtFull && (
        <RoleField
          title={translate('lineup.roles.setter')}
          question={translate('lineup.roles.setterOptions')}
          hint={translate('lineup.roles.setterHint')}
          expandsWhenEmpty
          candidates={starters}
          selectedIds={draft.setterIds}
          onSelect={id =>
            onChange({...draft, setterIds: toggleValue(draft.setterIds, id)})
          }
        />
      )}
    </>
  );
}
