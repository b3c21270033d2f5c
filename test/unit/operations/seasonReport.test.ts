import {loadAnalyzedMatches} from 'operations/seasonReport';
import {TIME_SLICE_MS} from 'operations/timeSlices';

import {playEvents, startTestMatch, TEST_SEASON} from '../../support/matches';
import {createSeededRuntime} from '../../support/memoryRepository';
import {listOpponents, playFinalMatch} from '../../support/seasonMatches';

async function createSeason() {
  const recorders = [
    playFinalMatch({opponent: 'Northgate', date: '2026-09-08'}),
    playFinalMatch({opponent: 'Eastside', date: '2026-09-01'}),
    startTestMatch({match: {opponent: 'Lakeview', date: '2026-09-15'}}),
  ];
  const runtime = await createSeededRuntime({recorders});
  const [northgateId, , liveId] = recorders.map(
    recorder => recorder.getState().log.match.id,
  );
  const readStoredLog = runtime.repository.loadMatchLog;
  return {
    runtime,
    northgateId,
    liveId,
    readStoredLog,
    loadMatchLog: jest.spyOn(runtime.repository, 'loadMatchLog'),
    loadSeason: options =>
      loadAnalyzedMatches(runtime, TEST_SEASON.id, options),
  };
}

async function createSlowSeason() {
  const season = await createSeason();
  season.loadMatchLog.mockImplementation(matchId => {
    season.runtime.clock.advanceTime(TIME_SLICE_MS);
    return season.readStoredLog(matchId);
  });
  return season;
}

test('loads the final matches only, oldest first', async () => {
  const {loadSeason} = await createSeason();
  const {matches} = await loadSeason();
  expect(listOpponents(matches)).toEqual(['Eastside', 'Northgate']);
});

test('loads the given match ids whatever their status', async () => {
  const {loadSeason, liveId, northgateId} = await createSeason();
  const {matches} = await loadSeason({matchIds: [liveId, northgateId]});
  expect(listOpponents(matches)).toEqual(['Northgate', 'Lakeview']);
});

test('reloads only the match whose revision changed', async () => {
  const {runtime, loadSeason, loadMatchLog, northgateId} = await createSeason();
  await loadSeason();
  const recorder = await runtime.recorders.openRecorder(northgateId);
  recorder.dispatch({type: 'updateMatch', changes: {opponent: 'Westbrook'}});
  await runtime.writeQueue.flush();
  loadMatchLog.mockClear();

  const {matches} = await loadSeason();

  expect(loadMatchLog.mock.calls).toEqual([[northgateId]]);
  expect(listOpponents(matches)).toEqual(['Eastside', 'Westbrook']);
});

test('releases the cache when another season is opened', async () => {
  const {runtime, loadSeason, loadMatchLog} = await createSeason();
  await loadSeason();
  await loadAnalyzedMatches(runtime, 'season-2');
  await loadSeason();
  expect(loadMatchLog).toHaveBeenCalledTimes(4);
});

test('counts a rally whose write failed', async () => {
  const {runtime, loadSeason, liveId} = await createSeason();
  jest
    .spyOn(runtime.repository, 'saveRally')
    .mockRejectedValue(new Error('disk full'));
  playEvents(await runtime.recorders.openRecorder(liveId), 'ace');
  await runtime.writeQueue.flush();

  const {matches} = await loadSeason({matchIds: [liveId]});

  expect(matches[0].totals.points.us.ace).toBe(1);
});

test.each([
  ['read', () => Promise.reject(new SyntaxError('Unexpected token'))],
  ['folded', () => Promise.resolve({match: {}, sets: [{}]})],
])('skips and names a match that cannot be %s', async (_stage, readLog) => {
  const {loadSeason, loadMatchLog} = await createSeason();
  loadMatchLog.mockImplementationOnce(readLog);
  const {matches, unreadableMatches} = await loadSeason();
  expect(listOpponents(matches)).toEqual(['Northgate']);
  expect(unreadableMatches).toMatchObject([{opponent: 'Eastside'}]);
});

test('runs pending timers between matches once a time slice has elapsed', async () => {
  const {loadSeason, loadMatchLog} = await createSlowSeason();
  let loadCountAtTimer = null;
  setTimeout(() => (loadCountAtTimer = loadMatchLog.mock.calls.length), 0);
  await loadSeason();
  expect(loadCountAtTimer).toBe(1);
});

test('reports progress at the first yield', async () => {
  const {loadSeason} = await createSlowSeason();
  const onProgress = jest.fn();
  await loadSeason({onProgress});
  expect(onProgress.mock.calls).toEqual([[{completedCount: 1, totalCount: 2}]]);
});

test('reads no further match after an abort', async () => {
  const {loadSeason, loadMatchLog} = await createSlowSeason();
  const controller = new AbortController();
  await expect(
    loadSeason({
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }),
  ).rejects.toThrow('aborted');
  expect(loadMatchLog).toHaveBeenCalledTimes(1);
});
