import {analyzeMatch} from 'stats/analyzeMatch';

import {startNextSet, startTestMatch} from './matches';
import {playInRotationOne, repeatRally} from './reports';

/** A final match whose first set holds `rallies`, each on their serve, and whose sets went to `setWinners`. */
export function playFinalMatch({
  rallies = ['opp 3/2 5 12 kill'],
  setWinners = ['us', 'us'],
  ...match
} = {}) {
  const recorder = startTestMatch({match});
  playInRotationOne(recorder, 'them', ...rallies);
  setWinners.forEach((winner, setIndex) => {
    if (setIndex > 0) {
      startNextSet(recorder);
    }
    recorder.dispatch({type: 'endSet', winner});
  });
  if (recorder.getState().status !== 'final') {
    recorder.dispatch({type: 'updateMatch', changes: {endedManually: true}});
  }
  return recorder;
}

export const analyzeFinalMatch = options =>
  analyzeMatch(playFinalMatch(options).getState());

/** Rallies in which `jersey` attacks once each, without an error. */
export const listAttackRallies = (jersey, killCount, attemptCount) => [
  ...repeatRally(killCount, `opp 3/2 5 ${jersey} kill`),
  ...repeatRally(attemptCount - killCount, `opp 3/2 5 ${jersey} opp opp-point`),
];

export const listOpponents = matches =>
  matches.map(({state}) => state.log.match.opponent);
