import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {useServices} from 'context/services';
import {
  useBoardViewModel,
  type Board,
  type BoardCommand,
} from 'scenes/match/live/board/context';
import type {TapGuide} from 'scenes/match/shared/TapPad/guide';

import {createPracticeMatch} from './practiceMatch';
import {PRACTICE_STEPS} from './steps';

type OpenDialog =
  | {name: 'finished'}
  | {name: 'tool'; command: Exclude<BoardCommand, 'back'>}
  | {name: 'touch'; targetIndex: number};

interface PracticeViewModel {
  board: Board;
  stepIndex: number;
  /** Null once the steps are done and every button responds. */
  guide: TapGuide | null;
  dialog: OpenDialog | null;
  onCloseDialog: () => void;
}

export function usePracticeViewModel(): PracticeViewModel {
  const navigation = useNavigation();
  const services = useServices();
  const [practiceMatch] = useState(() => createPracticeMatch(services));
  const [stepIndex, setStepIndex] = useState(0);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const onCommand = useCallback(
    (command: BoardCommand) =>
      command === 'back'
        ? navigation.goBack()
        : setDialog({name: 'tool', command}),
    [navigation],
  );
  const onEditTouch = useCallback(
    (targetIndex: number) => setDialog({name: 'touch', targetIndex}),
    [],
  );
  const step = PRACTICE_STEPS[stepIndex];
  const onTargetPressed = (): void => {
    setStepIndex(stepIndex + 1);
    if (stepIndex === PRACTICE_STEPS.length - 1) {
      setDialog({name: 'finished'});
    }
  };
  return {
    board: useBoardViewModel(practiceMatch, {onCommand, onEditTouch}),
    stepIndex,
    guide: step ? {targetId: step.targetId, onTargetPressed} : null,
    dialog,
    onCloseDialog: () => setDialog(null),
  };
}
