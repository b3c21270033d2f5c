import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button, type ButtonProps} from 'components/Button';
import {Dialog} from 'components/Dialog';
import {Toggle} from 'components/Toggle';
import {useMatchState} from 'context/match';
import {describeAllowances} from 'formatting/allowances';
import {translate} from 'i18n';
import type {MatchAction} from 'operations/actions/types';
import {findAdjustableSet, findLiveSet} from 'rules/selectors';
import {getOtherSide} from 'rules/sides';
import {useBoard, useLiveView} from 'scenes/match/live/board/context';
import {getLastSet} from 'scenes/match/live/model/liveView';

import {useStyles} from './styles';
import type {LiveDialogProps} from './types';

export function MoreDialog({
  onClose,
  onOpenDialog,
  onOpenScene,
}: LiveDialogProps): ReactElement {
  const styles = useStyles();
  const {controller, recorder} = useBoard();
  const {substitutionsLeft, timeoutsLeft} = useLiveView(
    view => view.scoreboard,
  );
  const state = useMatchState(recorder);
  const {match} = state.log;
  const set = getLastSet(state).log;
  const disabled = findLiveSet(state) === null;
  const dispatchAndClose = (action: MatchAction): void => {
    controller.dispatch(action);
    onClose();
  };
  const buttons: ButtonProps[] = [
    {
      label: translate('live.menu.pointUs'),
      tone: 'green',
      disabled,
      onPress: () =>
        dispatchAndClose({
          type: 'awardPoint',
          pointTo: 'us',
          cause: 'unrecorded',
        }),
    },
    {
      label: translate('live.menu.pointThem'),
      tone: 'accent',
      disabled,
      onPress: () =>
        dispatchAndClose({
          type: 'awardPoint',
          pointTo: 'them',
          cause: 'unrecorded',
        }),
    },
    {
      label: translate('volleyball.outcomes.replay'),
      disabled,
      onPress: () =>
        dispatchAndClose({type: 'recordOutcome', outcome: 'replay'}),
    },
    {
      label: translate('live.menu.catchUp'),
      tone: 'amber',
      disabled: findAdjustableSet(state) === null,
      onPress: () => onOpenScene('catchUp'),
    },
    {
      label: translate('live.menu.libero'),
      disabled,
      onPress: () => onOpenDialog('libero'),
    },
    {
      label: translate('live.menu.rotationFix'),
      disabled,
      onPress: () => onOpenDialog('rotationFix'),
    },
    {
      label: translate('live.menu.rallyLog'),
      onPress: () => onOpenScene('rallyLog'),
    },
    {
      label: translate('live.menu.reports'),
      onPress: () => onOpenScene('reports'),
    },
    {
      label: translate('live.menu.swapSides'),
      disabled,
      onPress: () =>
        dispatchAndClose({
          type: 'correctSetSetup',
          setIndex: set.index,
          setup: {...set, ourSide: getOtherSide(set.ourSide)},
        }),
    },
    {
      label: translate('live.menu.matchSettings'),
      onPress: () => onOpenScene('matchSettings'),
    },
    {
      label: translate('live.menu.endSet'),
      tone: 'mauve',
      disabled,
      onPress: () => onOpenDialog('endSet'),
    },
    {
      label: translate('live.menu.endMatch'),
      tone: 'mauve',
      disabled: state.status === 'final',
      onPress: () => onOpenDialog('endMatch'),
    },
  ];
  if (match.videoEnabled && match.videoStartAt === null) {
    buttons.push({
      label: translate('live.video.start'),
      onPress: () => dispatchAndClose({type: 'startVideoClock'}),
    });
  }
  const title = describeAllowances(substitutionsLeft, timeoutsLeft.us);
  return (
    <Dialog title={title} onDismiss={onClose}>
      <View style={styles.buttonGrid}>
        {buttons.map(button => (
          <Button key={button.label} {...button} style={styles.gridButton} />
        ))}
      </View>
      <Toggle
        label={translate('live.menu.endingsOnly')}
        hint={translate('live.menu.endingsOnlyHint')}
        value={match.endingsOnly}
        onChange={endingsOnly =>
          dispatchAndClose({type: 'updateMatch', changes: {endingsOnly}})
        }
      />
    </Dialog>
  );
}
