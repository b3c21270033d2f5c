import {replaceEqualDeep} from '@tanstack/react-query';

import type {Outcome, Spot} from 'types/rally';
import {BOUNCE_INTERVAL_MS} from 'configuration/input';
import {describeRefusal} from 'formatting/errors';
import type {MatchNames} from 'formatting/logEntries';
import {translate} from 'i18n';
import type {MatchAction} from 'operations/actions/types';
import type {MatchRecorder} from 'operations/MatchRecorder';
import {Store} from 'operations/Store';
import type {Haptics} from 'services/system';

import {buildLiveView, type LiveView} from './liveView';

/** Turns taps into recorder actions, and the recorder's state into a `LiveView`. */
export class LiveController extends Store<LiveView> {
  private readonly recorder: MatchRecorder;
  private readonly names: MatchNames;
  private readonly haptics: Haptics;
  private outcomeLockTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(recorder: MatchRecorder, names: MatchNames, haptics: Haptics) {
    super(buildLiveView(recorder.getState(), names));
    this.recorder = recorder;
    this.names = names;
    this.haptics = haptics;
  }

  /** Follows the recorder, which other scenes change too. Returns the function that disconnects. */
  connect(): () => void {
    const unsubscribe = this.recorder.subscribe(() => this.publishView());
    this.publishView();
    return () => {
      unsubscribe();
      this.unlockOutcomes();
    };
  }

  dispatch(action: MatchAction): void {
    this.confirmTap();
    this.applyAction(action);
  }

  /** The court cannot be disabled as a button can, so a tap on it while no ball takes a spot is ignored. */
  markSpot(spot: Spot): void {
    if (this.recorder.dispatch({type: 'markSpot', spot}) === null) {
      this.confirmTap();
    }
  }

  readonly recordOutcome = (outcome: Outcome): void => {
    if (this.getState().areOutcomesLocked) {
      return;
    }
    this.haptics.confirmOutcome();
    this.lockOutcomes();
    this.applyAction({type: 'recordOutcome', outcome});
  };

  readonly undo = (): void => {
    this.confirmTap();
    const step = this.recorder.undo();
    this.publishView(
      step === null
        ? translate('live.status.nothingToUndo')
        : translate('live.status.undone', {
            step: translate(`live.undoneSteps.${step}`),
          }),
    );
  };

  private lockOutcomes(): void {
    clearTimeout(this.outcomeLockTimer);
    this.outcomeLockTimer = setTimeout(
      () => this.unlockOutcomes(),
      BOUNCE_INTERVAL_MS,
    );
    this.setState({...this.getState(), areOutcomesLocked: true});
  }

  private unlockOutcomes(): void {
    if (this.getState().areOutcomesLocked) {
      clearTimeout(this.outcomeLockTimer);
      this.setState({...this.getState(), areOutcomesLocked: false});
    }
  }

  /** A tap on another control is no bounce, so it ends the outcome lock. */
  private confirmTap(): void {
    this.haptics.confirmTap();
    this.unlockOutcomes();
  }

  private applyAction(action: MatchAction): void {
    const refusal = this.recorder.dispatch(action);
    if (refusal !== null) {
      this.publishView(describeRefusal(refusal, this.getState().match.rules));
    }
  }

  /** `message` replaces the status text until the next change. Unchanged slices keep their identity. */
  private publishView(message?: string): void {
    const previousView = this.getState();
    const view = buildLiveView(this.recorder.getState(), this.names);
    this.setState(
      replaceEqualDeep(previousView, {
        ...view,
        statusText: message ?? view.statusText,
        areOutcomesLocked: previousView.areOutcomesLocked,
      }),
    );
  }
}
