import {OPPONENT_ID} from 'types/rally';
import type {practice} from 'i18n/en/practice';
import {getRatingControlId} from 'scenes/match/live/board/rating-strip';
import {SPOT_CONTROL_ID} from 'scenes/match/live/board/spot-area';
import {SHORTCUT_CONTROL_ID} from 'scenes/match/live/board/trail/Shortcut';

import {getPracticePlayerId} from './practiceMatch';

export interface PracticeStep {
  lesson: keyof typeof practice.lessons;
  prompt: keyof typeof practice.steps;
  targetId: string;
}

export const PRACTICE_STEPS: PracticeStep[] = [
  {lesson: 'ace', prompt: 'serve', targetId: getPracticePlayerId(1)},
  {lesson: 'ace', prompt: 'serveSpot', targetId: SPOT_CONTROL_ID},
  {lesson: 'ace', prompt: 'ace', targetId: 'ace'},
  {lesson: 'ace', prompt: 'serveError', targetId: 'serveError'},
  {lesson: 'sideOut', prompt: 'theirServe', targetId: OPPONENT_ID},
  {lesson: 'sideOut', prompt: 'pass', targetId: getPracticePlayerId(7)},
  {lesson: 'sideOut', prompt: 'rating', targetId: getRatingControlId(2)},
  {lesson: 'sideOut', prompt: 'set', targetId: getPracticePlayerId(1)},
  {lesson: 'sideOut', prompt: 'attack', targetId: getPracticePlayerId(2)},
  {lesson: 'sideOut', prompt: 'kill', targetId: 'kill'},
  {
    lesson: 'longRally',
    prompt: 'secondServe',
    targetId: getPracticePlayerId(2),
  },
  {lesson: 'longRally', prompt: 'theirAttack', targetId: OPPONENT_ID},
  {lesson: 'longRally', prompt: 'dig', targetId: getPracticePlayerId(7)},
  {lesson: 'longRally', prompt: 'secondSet', targetId: getPracticePlayerId(1)},
  {lesson: 'longRally', prompt: 'bump', targetId: getPracticePlayerId(4)},
  {lesson: 'longRally', prompt: 'sentFree', targetId: SHORTCUT_CONTROL_ID},
  {lesson: 'longRally', prompt: 'secondAttack', targetId: OPPONENT_ID},
  {lesson: 'longRally', prompt: 'blockTouch', targetId: getPracticePlayerId(3)},
  {lesson: 'longRally', prompt: 'block', targetId: 'block'},
  {lesson: 'longRally', prompt: 'undo', targetId: 'undo'},
  {lesson: 'longRally', prompt: 'blockAgain', targetId: 'block'},
];
