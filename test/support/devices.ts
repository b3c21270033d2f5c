import {applyRestore} from 'operations/backup/applyRestore';
import {DEFAULT_RESTORE_CHOICES} from 'operations/backup/compareVersions';
import {createBackup} from 'operations/backup/createBackup';
import {previewRestore} from 'operations/backup/previewRestore';
import {startMatch} from 'operations/matches';
import {createRuntime} from 'operations/runtime';

import {openMemoryDatabase} from '../../dev/node/memoryDatabase';
import {createSimulatedEnvironment} from '../../dev/simulatedEnvironment';
import {createFaultyDatabase} from './faultyDatabase';
import {playEvents, TEST_PLAYERS, TEST_SEASON, TEST_SETUP} from './matches';
import {createMemoryRepository} from './memoryRepository';

let deviceCount = 0;

/** A runtime with its own ids and clock, and a `database` that takes injected faults. */
export async function createEmptyDevice(fileBytes = undefined) {
  deviceCount += 1;
  const environment = createSimulatedEnvironment(`device${deviceCount}`);
  const database = createFaultyDatabase(await openMemoryDatabase(fileBytes));
  const repository = await createMemoryRepository(database);
  return {...createRuntime(repository, environment), database};
}

/** A device that holds the test season and its roster. */
export async function createSeasonDevice() {
  const device = await createEmptyDevice();
  await device.repository.saveSeason(TEST_SEASON);
  await device.repository.savePlayers(TEST_PLAYERS);
  return device;
}

/** Plays `events` in a stored match, waits for their writes and returns its recorder. */
export async function recordEvents(device, matchId, ...events) {
  const recorder = await device.recorders.openRecorder(matchId);
  playEvents(recorder, ...events);
  await device.writeQueue.flush();
  return recorder;
}

/** Stores a match at 0–0 and returns its id. */
export async function addMatch(device, details = {}) {
  const state = await startMatch(
    device,
    TEST_SEASON,
    {opponent: 'Eastside', ...details},
    [{type: 'startSet', setup: TEST_SETUP}],
  );
  return state.log.match.id;
}

export async function addFinalMatch(device, details = {}) {
  const matchId = await addMatch(device, details);
  const recorder = await recordEvents(device, matchId, '5 ace', '5 ace');
  recorder.dispatch({type: 'updateMatch', changes: {endedManually: true}});
  await device.writeQueue.flush();
  return matchId;
}

export async function createBackupText(device, scope = {}) {
  const backup = await createBackup(device, {
    seasonId: TEST_SEASON.id,
    ...scope,
  });
  return backup.text;
}

export const createPickedFile = (text, fileName = 'backup.jsonl') => ({
  fileName,
  byteCount: text.length,
  readText: async () => text,
});

export const previewText = (device, text) =>
  previewRestore(device, createPickedFile(text));

export async function restoreText(device, text, choices = {}) {
  return applyRestore(device, await previewText(device, text), {
    ...DEFAULT_RESTORE_CHOICES,
    ...choices,
  });
}

export const transferSeason = async (source, target, choices = {}) =>
  restoreText(target, await createBackupText(source), choices);

/** Every row of every table. */
export async function dumpDatabase({database}) {
  const {rows: tables} = await database.execute(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return Promise.all(
    tables.map(({name}) => database.execute(`SELECT * FROM ${name}`)),
  );
}
