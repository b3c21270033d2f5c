import {replaceEqualDeep} from '@tanstack/react-query';

import type {Outcome} from 'types/rally';
import {describeRefusal} from 'formatting/errors';
import type {MatchNames} from 'formatting/logEntries';
import {translate} from 'i18n';
import type {MatchAction} from 'operations/actions/types';
import type {MatchRecorder} from 'operations/MatchRecorder';
import {Store} from 'operations/Store';
import type {Haptics} from 'services/system';

import {buildLiveView, type LiveView} from './liveView';

/** Outcomes are disabled this long after a rally, so that a bouncing finger scores once. */
const OUTCOME_LOCK_MS = 250;

/** Turns taps into recorder actions, and the recorder's state into a `LiveView`. */
export class LiveController extends Store<LiveView> {
  private readonly recorder: MatchRecorder;
  private readonly names: MatchNames;
  private readonly haptics: Haptics;
  private outcomeLockTimer: ReturnType<typeof setTimeout> | null = null;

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
    this.haptics.confirmTap();
    this.unlockOutcomes();
    this.applyAction(action);
  }

  readonly recordOutcome = (outcome: Outcome): void => {
    if (this.outcomeLockTimer !== null) {
      return;
    }
    this.haptics.confirmOutcome();
    this.startOutcomeLock();
    this.applyAction({type: 'recordOutcome', outcome});
  };

  readonly undo = (): void => {
    this.haptics.confirmTap();
    this.unlockOutcomes();
    const step = this.recorder.undo();
    this.publishView(
      step === null
        ? translate('live.status.nothingToUndo')
        : translate('live.status.undone', {
            step: translate(`live.undoneSteps.${step}`),
          }),
    );
  };

  /** For a dialog that closes: a bounce on its button would land on the outcome below. */
  lockOutcomes(): void {
    this.startOutcomeLock();
    this.publishView(this.getState().statusText);
  }

  private startOutcomeLock(): void {
    this.unlockOutcomes();
    this.outcomeLockTimer = setTimeout(() => {
      this.unlockOutcomes();
      this.publishView(this.getState().statusText);
    }, OUTCOME_LOCK_MS);
  }

  private applyAction(action: MatchAction): void {
    const refusal = this.recorder.dispatch(action);
    if (refusal !== null) {
      this.publishView(describeRefusal(refusal, this.getState().match.rules));
    }
  }

  private unlockOutcomes(): void {
    if (this.outcomeLockTimer !== null) {
      clearTimeout(this.outcomeLockTimer);
      this.outcomeLockTimer = null;
    }
  }

  /** `message` replaces the status text until the next change. Unchanged slices keep their identity. */
  private publishView(message?: string): void {
    const view = buildLiveView(this.recorder.getState(), this.names);
    this.setState(
      replaceEqualDeep(this.getState(), {
        ...view,
        statusText: message ?? view.statusText,
        enabledOutcomes:
          this.outcomeLockTimer === null ? view.enabledOutcomes : [],
      }),
    );
  }
}
