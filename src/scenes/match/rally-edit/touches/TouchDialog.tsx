import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Dialog} from 'components/Dialog';
import {translate} from 'i18n';
import {listAvailablePlayerIds} from 'rules/availablePlayers';
import {
  acceptsSpot,
  findRatingTargetIndex,
  type TouchChanges,
} from 'rules/rally/annotations';
import type {RallyEditViewModel} from 'scenes/match/rally-edit/useRallyEditViewModel';
import {TouchFields} from 'scenes/match/shared/TouchFields';

import {SpotField} from './SpotField';
import {useStyles} from './styles';
import {formatTouchName} from './touchText';

interface TouchDialogProps {
  viewModel: RallyEditViewModel;
  targetIndex: number;
}

export function TouchDialog({
  viewModel,
  targetIndex,
}: TouchDialogProps): ReactElement {
  const styles = useStyles();
  const {match, draft, snapshot, position} = viewModel;
  const {rally, analysis} = draft;
  const touch = analysis.touches[targetIndex];
  if (touch === undefined) {
    throw new RangeError(`No touch at targetIndex=${targetIndex}`);
  }
  const changeTouch = (changes: TouchChanges): void =>
    viewModel.onChangeTouch(targetIndex, changes);
  return (
    <Dialog
      title={formatTouchName(touch, match.playersById)}
      dismissLabel={translate('rallyLog.editor.done')}
      onDismiss={viewModel.onCloseDialog}>
      <View style={styles.dialogColumns}>
        <View style={styles.fields}>
          <TouchFields
            rally={rally}
            touch={touch}
            isRatable={targetIndex === findRatingTargetIndex(analysis)}
            playerIds={listAvailablePlayerIds(snapshot, position.set.log)}
            playersById={match.playersById}
            onChange={changeTouch}
          />
        </View>
        {acceptsSpot(touch) && (
          <SpotField touch={touch} onChange={changeTouch} />
        )}
      </View>
    </Dialog>
  );
}
