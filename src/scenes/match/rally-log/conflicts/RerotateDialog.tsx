import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';

import type {SetState} from 'types/state';
import {Text} from 'components/Text';
import {formatRallyServe} from 'formatting/rallyDetails';
import {translate} from 'i18n';
import {previewRepair} from 'operations/repairs';
import {RepairDialog} from 'scenes/match/repair/RepairDialog';
import type {RepairedMatch} from 'scenes/match/repair/useRepairedMatch';
import {analyzeSet} from 'stats/analyzeMatch';

import {useStyles} from './styles';

interface ServeChange {
  rallyNumber: number;
  recorded: string;
  rerotated: string | undefined;
}

function listServeChanges(
  {recorder, state, playersById}: RepairedMatch,
  setIndex: number,
): ServeChange[] {
  const preview = previewRepair(recorder, setIndex, [
    {type: 'rerotateSet', setIndex},
  ]);
  if (typeof preview === 'string') {
    return [];
  }
  const listServes = (set: SetState): string[] =>
    analyzeSet(set, state.log.match.rules).rallies.map(rally =>
      formatRallyServe(rally, playersById),
    );
  const rerotatedServes = listServes(preview.setAfter);
  return listServes(preview.setBefore)
    .map((recorded, index) => ({
      rallyNumber: index + 1,
      recorded,
      rerotated: rerotatedServes[index],
    }))
    .filter(({recorded, rerotated}) => recorded !== rerotated);
}

interface RerotateDialogProps {
  match: RepairedMatch;
  set: SetState;
  onClose: () => void;
}

export function RerotateDialog({
  match,
  set,
  onClose,
}: RerotateDialogProps): ReactElement {
  const styles = useStyles();
  const setIndex = set.log.index;
  const changes = useMemo(
    () => listServeChanges(match, setIndex),
    [match, setIndex],
  );
  return (
    <RepairDialog
      match={match}
      title={translate('rallyLog.conflicts.rerotate.title', {
        count: changes.length,
      })}
      message={translate('rallyLog.conflicts.rerotate.message')}
      confirmLabel={translate('rallyLog.conflicts.rerotate.confirm')}
      setIndex={setIndex}
      actions={[{type: 'rerotateSet', setIndex}]}
      onApplied={onClose}
      onDismiss={onClose}>
      <View>
        <View style={styles.changeRow}>
          <Text variant="label" tone="muted" style={styles.numberCell}>
            {translate('rallyLog.events.types.rally')}
          </Text>
          <Text variant="label" tone="muted" style={styles.cell}>
            {translate('rallyLog.conflicts.rerotate.recorded')}
          </Text>
          <Text variant="label" tone="muted" style={styles.cell}>
            {translate('rallyLog.conflicts.rerotate.rerotated')}
          </Text>
        </View>
        {changes.map(({rallyNumber, recorded, rerotated}) => (
          <View key={rallyNumber} accessible style={styles.changeRow}>
            <Text variant="label" style={styles.numberCell}>
              {rallyNumber}
            </Text>
            <Text variant="caption" tone="muted" style={styles.cell}>
              {recorded}
            </Text>
            <Text variant="label" style={styles.cell}>
              {rerotated}
            </Text>
          </View>
        ))}
      </View>
    </RepairDialog>
  );
}
