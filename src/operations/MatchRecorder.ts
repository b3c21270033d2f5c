import type {MatchLog} from 'types/match';
import type {Refusal} from 'types/refusal';
import type {MatchState} from 'types/state';
import type {MatchChange} from 'repositories';
import {foldMatch} from 'rules/foldMatch';

import {applyActions} from './actions/applyAction';
import {removeLastStep} from './actions/removeLastStep';
import type {ActionEnvironment, MatchAction} from './actions/types';
import {Store} from './Store';

export type ChangeCause = MatchAction['type'] | 'undo';
export type ChangeListener = (change: MatchChange, cause: ChangeCause) => void;

/** The action that an undo took back; 'loggedStep' when it predates this launch. */
export type UndoneStep = MatchAction['type'] | 'loggedStep';

interface HistoryEntry {
  log: MatchLog;
  actionType: MatchAction['type'];
}

/** The in-memory truth of one open match. State changes synchronously; `onChange` stores it afterwards. */
export class MatchRecorder extends Store<MatchState> {
  private readonly history: HistoryEntry[] = [];
  private readonly environment: ActionEnvironment;
  private readonly onChange: ChangeListener | undefined;

  constructor(
    state: MatchState,
    environment: ActionEnvironment,
    onChange?: ChangeListener,
  ) {
    super(state);
    this.environment = environment;
    this.onChange = onChange;
  }

  /** The state that `dispatch` would produce. Changes nothing. */
  preview(...actions: MatchAction[]): MatchState | Refusal {
    return applyActions(this.getState(), actions, this.environment);
  }

  /** Several actions form one transaction and one undo step. */
  dispatch(
    action: MatchAction,
    ...followingActions: MatchAction[]
  ): Refusal | null {
    const result = this.preview(action, ...followingActions);
    if (typeof result === 'string') {
      return result;
    }
    this.history.push({log: this.getState().log, actionType: action.type});
    this.commitState(result, action.type);
    return null;
  }

  /** Takes back this launch's actions of any kind, then the stored log one step at a time. */
  undo(): UndoneStep | null {
    const state = this.getState();
    const entry = this.history.pop();
    const log = entry?.log ?? removeLastStep(state.log);
    if (log === null) {
      return null;
    }
    this.commitState(foldMatch(log, state), 'undo');
    return entry?.actionType ?? 'loggedStep';
  }

  private commitState(next: MatchState, cause: ChangeCause): void {
    const changedAt = new Date(this.environment.clock.getTime()).toISOString();
    this.onChange?.({previous: this.getState().log, next, changedAt}, cause);
    this.setState(next);
  }
}
