import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {useAndroidBackButton} from 'components/Dialog/useAndroidBackButton';
import type {OpenMatch} from 'context/match';
import type {SceneNavigation} from 'scenes/routes';

import {
  useBoardViewModel,
  type Board,
  type BoardCommand,
} from './board/context';
import type {
  LiveDialogName,
  LiveDialogProps,
  MatchRouteName,
} from './dialogs/types';

type OpenDialog = {name: LiveDialogName} | {name: 'touch'; targetIndex: number};

export interface LiveViewModel extends LiveDialogProps {
  board: Board;
  dialog: OpenDialog | null;
}

export function useLiveViewModel(openMatch: OpenMatch): LiveViewModel {
  const navigation = useNavigation<SceneNavigation>();
  const {recorder} = openMatch;
  const matchId = recorder.getState().log.match.id;
  const [dialog, setDialog] = useState<OpenDialog | null>(null);

  const onOpenScene = useCallback(
    (name: MatchRouteName) => {
      setDialog(null);
      navigation.navigate(name, {matchId});
    },
    [navigation, matchId],
  );
  const onCommand = useCallback(
    (command: BoardCommand) => {
      if (command === 'back') {
        navigation.goBack();
      } else if (command === 'more') {
        setDialog({name: command});
      } else {
        onOpenScene(command);
      }
    },
    [navigation, onOpenScene],
  );
  const onEditTouch = useCallback(
    (targetIndex: number) => setDialog({name: 'touch', targetIndex}),
    [],
  );

  // A thumb at the screen's edge can trigger Android's back gesture in mid-rally.
  useAndroidBackButton(
    dialog === null ? () => setDialog({name: 'leave'}) : null,
  );

  const board = useBoardViewModel(openMatch, {onCommand, onEditTouch});
  return {
    board,
    dialog,
    onOpenScene,
    onOpenDialog: name => setDialog({name}),
    onClose: () => setDialog(null),
    onLeave: navigation.goBack,
    onEditLineup() {
      setDialog(null);
      navigation.navigate('lineup', {
        matchId,
        setIndex: recorder.getState().sets.length - 1,
      });
    },
  };
}
