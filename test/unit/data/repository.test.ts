import {storeMatchState} from 'operations/matches';

import {
  addFinalMatch,
  addMatch,
  createSeasonDevice,
  recordEvents,
} from '../../support/devices';
import {
  getPlayerId,
  playToScore,
  TEST_PLAYERS,
  TEST_SEASON,
} from '../../support/matches';

let device;
let repository;

beforeEach(async () => {
  device = await createSeasonDevice();
  repository = device.repository;
});

const getTestPlayer = number =>
  TEST_PLAYERS.find(({id}) => id === getPlayerId(number));

describe('seasons', () => {
  test('are listed by descending year with their match counts', async () => {
    await repository.saveSeason({...TEST_SEASON, id: 'next', year: 2027});
    await addMatch(device);

    expect(await repository.listSeasons()).toMatchObject([
      {id: 'next', matchCount: 0},
      {...TEST_SEASON, matchCount: 1},
    ]);
  });

  test('keep their matches when edited', async () => {
    await addMatch(device);

    await repository.saveSeason({...TEST_SEASON, name: 'Varsity'});

    expect(await repository.listSeasons()).toMatchObject([
      {name: 'Varsity', matchCount: 1},
    ]);
  });

  test.each(['players', 'matches', 'sets', 'events'])(
    'delete their %s with them',
    async table => {
      await addFinalMatch(device);

      await repository.deleteSeason(TEST_SEASON.id);

      expect(await device.database.execute(`SELECT * FROM ${table}`)).toEqual({
        rows: [],
      });
    },
  );
});

describe('players', () => {
  test('are all refused when one repeats a number', async () => {
    const players = [
      {...TEST_PLAYERS[0], id: 'new', number: 40, jersey: '40'},
      {...TEST_PLAYERS[0], id: 'duplicate'},
    ];

    await expect(repository.savePlayers(players)).rejects.toThrow('UNIQUE');

    expect(await repository.listPlayers(TEST_SEASON.id)).toHaveLength(
      TEST_PLAYERS.length,
    );
  });

  test.each([
    ['in a line-up', 12, true],
    ['in a substitution', 2, true],
    ['on the bench', 18, false],
  ])('%s (number %d) are referenced: %s', async (_name, number, expected) => {
    await recordEvents(device, await addMatch(device), 'sub 15 2');

    expect(await repository.isPlayerReferenced(getTestPlayer(number))).toBe(
      expected,
    );
  });
});

describe('matches', () => {
  test('are listed newest first', async () => {
    await addMatch(device, {date: '2026-09-08'});
    await addMatch(device, {date: '2026-09-15'});

    expect(await repository.listMatches(TEST_SEASON.id)).toMatchObject([
      {date: '2026-09-15'},
      {date: '2026-09-08'},
    ]);
  });

  test('count in the season only when final, oldest first', async () => {
    await addFinalMatch(device, {date: '2026-09-15'});
    await addMatch(device);
    await addFinalMatch(device, {date: '2026-09-08'});

    expect(await repository.finalMatches(TEST_SEASON.id)).toMatchObject([
      {date: '2026-09-08'},
      {date: '2026-09-15'},
    ]);
  });

  test('never repeat a revision after being deleted and stored again', async () => {
    const matchId = await addMatch(device);
    const recorder = await device.recorders.openRecorder(matchId);
    const [before] = await repository.listMatches(TEST_SEASON.id);

    await repository.deleteMatch(matchId);
    await storeMatchState(device, recorder.getState());

    const [after] = await repository.listMatches(TEST_SEASON.id);
    expect(after.revision).toBeGreaterThan(before.revision);
  });

  test('keep a 51-touch rally', async () => {
    const matchId = await addMatch(device);

    await recordEvents(
      device,
      matchId,
      `5 ${'opp 7 5 12 '.repeat(12)}opp 7 error`,
    );

    const {sets} = await repository.loadMatchLog(matchId);
    expect(sets[0].events[0].touches).toHaveLength(51);
  });

  test('keep a 41–39 set', async () => {
    const matchId = await addMatch(device);

    const recorder = playToScore(
      await device.recorders.openRecorder(matchId),
      41,
      39,
    );
    await device.writeQueue.flush();

    expect(await repository.loadMatchLog(matchId)).toEqual(
      recorder.getState().log,
    );
  });
});

describe('the live match to reopen', () => {
  test('is null when all matches are final', async () => {
    await addFinalMatch(device);

    expect(await repository.findLiveMatch()).toBeNull();
  });

  test('is the one written last, also after the clock was set back', async () => {
    const firstMatchId = await addMatch(device);
    await addMatch(device);
    device.clock.setTime(0);

    await recordEvents(device, firstMatchId, '5');

    expect(await repository.findLiveMatch()).toEqual({
      id: firstMatchId,
      seasonId: TEST_SEASON.id,
    });
  });
});

describe('a setting', () => {
  test('is null until saved', async () => {
    expect(await repository.loadSetting('paper')).toBeNull();
  });

  test('has its latest value', async () => {
    await repository.saveSetting('paper', 'letter');
    await repository.saveSetting('paper', 'a4');

    expect(await repository.loadSetting('paper')).toBe('a4');
  });
});
