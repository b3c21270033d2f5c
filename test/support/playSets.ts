import {getLastSet, playEvents, startNextSet} from './matches';

/** Plays one set for each of `winners`, who takes every point. The last set is left finished. */
export function playSets(recorder, ...winners) {
  for (const winner of winners) {
    if (getLastSet(recorder).status === 'final') {
      startNextSet(recorder);
    }
    do {
      playEvents(recorder, winner === 'us' ? 'opp-error' : 'opp-point');
    } while (getLastSet(recorder).status === 'live');
  }
  return recorder;
}
