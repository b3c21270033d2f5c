import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';

import type {MatchState} from 'types/state';
import {Button} from 'components/Button';
import {Notice} from 'components/Notice';
import {translate} from 'i18n';
import {findResultConflict} from 'rules/conflicts';
import type {SceneNavigation} from 'scenes/routes';

/** Warns that a correction left the match's result in doubt, and leads to the set concerned. */
export function ResultConflictNotice({
  state,
}: {
  state: MatchState;
}): ReactElement | null {
  const navigation = useNavigation<SceneNavigation>();
  const conflict = useMemo(() => findResultConflict(state), [state]);
  if (conflict === undefined) {
    return null;
  }
  const {setIndex} = conflict;
  return (
    <Notice
      tone="warning"
      message={translate('reports.conflict.message', {number: setIndex + 1})}
      action={
        <Button
          tone="outline"
          label={translate('reports.conflict.action')}
          onPress={() =>
            navigation.navigate('rallyLog', {
              matchId: state.log.match.id,
              setIndex,
            })
          }
        />
      }
    />
  );
}
