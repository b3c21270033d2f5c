// Usage: npx tsx test/support/writeStorageFixtures.ts test/fixtures/storage/v2
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {loadSeasonRoster} from 'operations/roster';

import {
  addMatch,
  createBackupText,
  createSeasonDevice,
  recordEvents,
} from './devices';
import {
  getLastSet,
  getPlayerId,
  playEvents,
  TEST_PLAYERS,
  TEST_SEASON,
  TEST_SETUP,
} from './matches';

function dispatchOrThrow(recorder, ...actions) {
  const refusal = recorder.dispatch(...actions);
  if (refusal !== null) {
    throw new Error(`Fixture actions were refused: ${refusal}`);
  }
}

/** Uses every event type, every outcome and every field of a touch. */
async function addCompleteMatch(device) {
  const matchId = await addMatch(device, {
    opponent: 'A&M; 16 "Black"',
    tournament: '=1+1',
  });
  const recorder = await device.recorders.openRecorder(matchId);
  dispatchOrThrow(recorder, {type: 'startVideoClock'});
  device.clock.advanceTime(42_000);
  playEvents(
    recorder,
    '5 ace',
    '5 opp 9 block',
    '5 opp opp-error',
    '5 serve-error',
    'opp 7 error',
    'opp 7/1 5 15 blocked',
    'opp 7/2 5',
  );
  device.clock.advanceTime(1500);
  playEvents(recorder, '12 kill');
  dispatchOrThrow(recorder, {type: 'markSpot', spot: {x: 0.25, y: 0.8}});
  playEvents(recorder, '12 opp=freeball 7 5 9 opp opp-point');
  dispatchOrThrow(recorder, {
    type: 'annotateTouch',
    rallyId: getLastSet(recorder).log.events.at(-1).id,
    targetIndex: 5,
    changes: {opponentNumber: 11},
  });
  playEvents(recorder, 'sub 15 2', 'timeout them');
  dispatchOrThrow(
    recorder,
    {type: 'recordOutcome', outcome: 'replay'},
    {type: 'fixRotation', rotation: 1, servingTeam: 'them'},
    {
      type: 'changeLibero',
      liberoId: getPlayerId(3),
      replacedId: getPlayerId(21),
    },
    {type: 'awardPoint', pointTo: 'us', cause: 'penalty'},
    {
      type: 'adjustScore',
      usScore: 20,
      themScore: 18,
      servingTeam: 'us',
      rotation: 4,
    },
    {type: 'endSet', winner: 'us'},
    {
      type: 'skipSet',
      setup: TEST_SETUP,
      winner: 'us',
      score: {us: 25, them: 20},
    },
  );
  return recorder;
}

async function writeFixtures(outputDirectory) {
  const device = await createSeasonDevice();
  await device.repository.savePlayers([
    {...TEST_PLAYERS[0], jersey: '05', name: "Zoë O'Neil, Jr."},
    {...TEST_PLAYERS.at(-1), name: '田中', active: false},
  ]);
  const finalRecorder = await addCompleteMatch(device);
  const liveRecorder = await recordEvents(
    device,
    await addMatch(device),
    '5 ace',
    '5 opp 7',
  );
  const backupText = await createBackupText(device);
  const expected = {
    ...(await loadSeasonRoster(device, TEST_SEASON.id)),
    logs: [liveRecorder, finalRecorder].map(
      recorder => recorder.getState().log,
    ),
  };

  // Throws when the directory exists: a released version's fixtures are never rewritten.
  mkdirSync(outputDirectory);
  writeFileSync(path.join(outputDirectory, 'backup.jsonl'), backupText);
  writeFileSync(
    path.join(outputDirectory, 'database.sqlite'),
    device.database.exportBytes(),
  );
  writeFileSync(
    path.join(outputDirectory, 'expected.json'),
    JSON.stringify(expected),
  );
}

writeFixtures(process.argv[2]);
