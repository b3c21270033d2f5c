import {useMemo, useState} from 'react';

import type {RallyAnalysis} from 'types/analysis';
import type {MatchRules} from 'types/match';
import type {Rally, TouchKind} from 'types/rally';
import {getSnapshotAt, type LogPosition} from 'rules/logPosition';
import {setRallyOutcome} from 'rules/outcomes';
import {analyzeRallyEntry} from 'rules/rally/analyzeRally';
import {annotateTouch, type TouchChanges} from 'rules/rally/annotations';
import {
  countStoredTouchesFrom,
  insertTouch,
  removeTouch,
  setRallyServe,
} from 'rules/rally/editing';
import type {ServeSelection} from 'scenes/match/shared/ServePicker';

export interface RallyDraft {
  rally: Rally;
  analysis: RallyAnalysis;
  /** Returns the touch's new `targetIndex`, which moves when implied touches appear or disappear. */
  changeTouch: (targetIndex: number, changes: TouchChanges) => number;
  /** Inserts a touch that is followed by `followingCount` stored touches. */
  addTouch: (
    followingCount: number,
    playerId: string,
    override: TouchKind | null,
  ) => void;
  removeTouch: (touchIndex: number) => void;
  setOutcome: (outcome: Rally['outcome']) => void;
  setServe: (serve: ServeSelection) => void;
  setEndingOnly: (endingOnly: boolean) => void;
}

/** An unsaved copy of a rally, read with the court as it was at `position`. */
export function useRallyDraft(
  initialRally: Rally,
  position: LogPosition,
  rules: MatchRules,
): RallyDraft {
  const [rally, setRally] = useState(initialRally);
  return useMemo(() => {
    const analyzeDraft = (event: Rally): RallyAnalysis =>
      analyzeRallyEntry(
        {event, before: getSnapshotAt(position)},
        position.set.log,
        rules,
      );
    const analysis = analyzeDraft(rally);
    return {
      rally,
      analysis,
      changeTouch(targetIndex, changes) {
        const changed = annotateTouch(analysis, targetIndex, changes) ?? rally;
        // Counted from the end, because storing an implied touch can also store those before it.
        const storedIndex =
          changed.touches.length -
          countStoredTouchesFrom(analysis, targetIndex + 1) -
          1;
        setRally(changed);
        return analyzeDraft(changed).touches.findIndex(
          ({touchIndex}) => touchIndex === storedIndex,
        );
      },
      addTouch: (followingCount, playerId, override) =>
        setRally(current =>
          insertTouch(
            current,
            current.touches.length - followingCount,
            playerId,
            override,
          ),
        ),
      removeTouch: touchIndex =>
        setRally(current => removeTouch(current, touchIndex)),
      setOutcome: outcome =>
        setRally(current => setRallyOutcome(current, outcome)),
      setServe: serve => setRally(setRallyServe(analysis, serve)),
      setEndingOnly: endingOnly =>
        setRally(current => ({...current, endingOnly})),
    };
  }, [rally, position, rules]);
}
