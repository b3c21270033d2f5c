import {createRuntime} from 'operations/runtime';

import {createSimulatedEnvironment} from '../../../dev/simulatedEnvironment';
import {
  getLastSet,
  getScore,
  playEvents,
  playToScore,
  startNextSet,
  startTestMatch,
} from '../../support/matches';
import {createSeededRuntime} from '../../support/memoryRepository';
import {playSets} from '../../support/playSets';

/** Runs `record` on a stored best-of-5 match, then opens the match again from the database alone. */
async function recordAndRelaunch(record) {
  const started = startTestMatch({match: {bestOf: 5}});
  const matchId = started.getState().log.match.id;
  const {recorders, writeQueue, repository} = await createSeededRuntime({
    recorders: [started],
  });
  record(await recorders.openRecorder(matchId));
  await writeQueue.flushOrThrow();
  const relaunched = createRuntime(
    repository,
    createSimulatedEnvironment('relaunch'),
  );
  return relaunched.recorders.openRecorder(matchId);
}

const formatEvents = recorder =>
  getLastSet(recorder)
    .log.events.map(event =>
      event.type === 'rally' ? `rally(${event.touches.length})` : event.type,
    )
    .join(' ');

test('a substitution, a timeout and two touches survive and undo one by one', async () => {
  const recorder = await recordAndRelaunch(first =>
    playEvents(first, 'sub 12 8', 'timeout us', '5 opp'),
  );
  const steps = [formatEvents(recorder)];

  while (recorder.undo() !== null) {
    steps.push(formatEvents(recorder));
  }

  expect(steps).toEqual([
    'substitution timeout rally(2)',
    'substitution timeout rally(1)',
    'substitution timeout',
    'substitution',
    '',
  ]);
});

test('the side change at 8–6 in set 5 is not repeated', async () => {
  const recorder = await recordAndRelaunch(first =>
    playToScore(
      startNextSet(playSets(first, 'us', 'them', 'us', 'them')),
      8,
      6,
    ),
  );

  playEvents(recorder, 'kill');

  expect(getLastSet(recorder)).toMatchObject({
    log: {ourSide: 'left'},
    current: {usScore: 9, themScore: 6, ourSide: 'right'},
  });
});

test('undo crosses the end of a set after a relaunch', async () => {
  const recorder = await recordAndRelaunch(first =>
    startNextSet(playSets(first, 'us')),
  );

  recorder.undo();
  recorder.undo();

  expect(getScore(recorder)).toEqual([24, 0]);
});
