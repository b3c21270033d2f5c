import {replaceEqualDeep} from '@tanstack/react-query';

import type {Outcome} from 'types/rally';
import {describeRefusal} from 'formatting/errors';
import {runAfterPaint} from './runAfterPaint';
import type {MatchNames} from 'formatting/logEntries';
import {translate} from 'i18n';
import type {AnnotationAction, MatchAction} from 'operations/actions/types';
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
  private defersView = false;
  private cancelDeferredView: (() => void) | undefined;

  constructor(recorder: MatchRecorder, names: MatchNames, haptics: Haptics) {
    super(buildLiveView(recorder.getState(), names));
    this.recorder = recorder;
    this.names = names;
    this.haptics = haptics;
  }

  /** Follows the recorder, which other scenes change too. Returns the function that disconnects. */
  connect(): () => void {
    const unsubscribe = this.recorder.subscribe(() => {
      if (!this.defersView) {
        this.publishView();
      }
    });
    this.publishView();
    return () => {
      unsubscribe();
      this.cancelDeferredView?.();
      this.unlockOutcomes();
    };
  }

  dispatch(action: MatchAction): void {
    this.haptics.confirmTap();
    const wasLocked = this.outcomeLockTimer !== null;
    this.unlockOutcomes();
    // A touch that ends the outcome lock must enable the outcomes at once.
    if (action.type === 'recordTouch' && !wasLocked) {
      this.recordTouch(action);
    } else {
      this.applyAction(action);
    }
  }

  /** A prompt is drawn a frame after the touch that opens it, so the recorder decides whether a press on it counts. */
  answerPrompt(action: AnnotationAction): void {
    if (typeof this.recorder.preview(action) !== 'string') {
      this.dispatch(action);
    }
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

  /** Marks the tapped pad in this frame. The trail and the prompts follow in the next. */
  private recordTouch(
    action: Extract<MatchAction, {type: 'recordTouch'}>,
  ): void {
    this.setState({...this.getState(), lastTappedPlayerId: action.playerId});
    this.cancelDeferredView?.();
    this.cancelDeferredView = runAfterPaint(() => this.publishView());
    this.defersView = true;
    this.applyAction(action);
    this.defersView = false;
  }

  /** `message` replaces the status text until the next change. Unchanged slices keep their identity. */
  private publishView(message?: string): void {
    this.cancelDeferredView?.();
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
