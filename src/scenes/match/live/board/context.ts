import {createContext, useEffect, useMemo, useSyncExternalStore} from 'react';

import {usePlayersById, type OpenMatch} from 'context/match';
import {useRequiredContext, useServices} from 'context/services';
import type {MatchNames} from 'formatting/logEntries';
import {getTeamNames} from 'formatting/names';
import {LiveController} from 'scenes/match/live/model/LiveController';
import type {LiveView} from 'scenes/match/live/model/liveView';

/** A press that leaves the board or opens a dialog. Live and Practice answer it differently. */
export type BoardCommand =
  'back' | 'substitution' | 'timeout' | 'more' | 'lineup' | 'reports';

/** Both must keep their identity between renders. */
export interface BoardHandlers {
  onCommand: (command: BoardCommand) => void;
  onEditTouch: (targetIndex: number) => void;
}

export interface Board
  extends MatchNames, BoardHandlers, Pick<OpenMatch, 'recorder'> {
  controller: LiveController;
}

export const BoardContext = createContext<Board | null>(null);

/** Builds the value for `BoardContext`. A tap never changes it. */
export function useBoardViewModel(
  {recorder, season, players}: OpenMatch,
  {onCommand, onEditTouch}: BoardHandlers,
): Board {
  const {haptics, wakeLock} = useServices();
  const playersById = usePlayersById(players);
  const opponent = useSyncExternalStore(
    recorder.subscribe,
    () => recorder.getState().log.match.opponent,
  );
  const names = useMemo(
    () => ({
      playersById,
      teamNames: getTeamNames(season, opponent),
    }),
    [playersById, season, opponent],
  );
  const controller = useMemo(
    () => new LiveController(recorder, names, haptics),
    [recorder, names, haptics],
  );
  useEffect(() => controller.connect(), [controller]);
  useEffect(() => {
    wakeLock.acquire();
    return () => wakeLock.release();
  }, [wakeLock]);
  return useMemo(
    () => ({...names, recorder, controller, onCommand, onEditTouch}),
    [names, recorder, controller, onCommand, onEditTouch],
  );
}

export function useBoard(): Board {
  return useRequiredContext(BoardContext, 'BoardContext');
}

/** `select` must return a slice of the view or a primitive, never a new object. */
export function useLiveView<Slice>(select: (view: LiveView) => Slice): Slice {
  const {controller} = useBoard();
  return useSyncExternalStore(controller.subscribe, () =>
    select(controller.getState()),
  );
}
