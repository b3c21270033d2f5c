import {proposeMatch, setUpMatch} from 'operations/matchSetup';
import {DEFAULT_FORMAT, RULE_PRESETS} from 'rules/presets';
import {summarizeMatch} from 'rules/selectors';
import {analyzeMatch} from 'stats/analyzeMatch';

import {openMemoryDatabase} from '../../../dev/node/memoryDatabase';
import {
  getPlayerId,
  TEST_PLAYERS,
  TEST_SEASON,
  TEST_SETUP,
} from '../../support/matches';
import {createSeededRuntime} from '../../support/memoryRepository';

const HOUR_MS = 3_600_000;
const EVENT_DETAILS = {
  venue: 'neutral',
  tournament: 'Harvest Cup',
  scrimmage: true,
};

let runtime;

beforeEach(async () => {
  runtime = await createSeededRuntime();
});

function addMatch({details = {}, setup = {}, lateStart = {}} = {}) {
  runtime.clock.advanceTime(HOUR_MS);
  return setUpMatch(runtime, {
    season: TEST_SEASON,
    details: {opponent: 'Eastside', ...details},
    setup: {...TEST_SETUP, ...setup},
    lateStart: {skippedSets: [], score: null, ...lateStart},
  });
}

const loadProposal = () => proposeMatch(runtime, TEST_SEASON.id);

test('a first match has the default format and the season’s rules', async () => {
  await runtime.repository.saveSeason({...TEST_SEASON, rulePresetId: 'nfhs'});
  expect((await loadProposal()).details).toMatchObject({
    date: '2026-09-01',
    bestOf: 3,
    format: DEFAULT_FORMAT,
    rules: RULE_PRESETS.nfhs,
    switchSides: true,
    videoEnabled: false,
  });
});

describe('the next match', () => {
  test('takes the format and options of the last one, but not its opponent', async () => {
    const details = {
      bestOf: 5,
      format: {...DEFAULT_FORMAT, fixedSetCount: 2},
      switchSides: false,
      videoEnabled: true,
      endingsOnly: true,
    };
    await addMatch({details});
    expect((await loadProposal()).details).toMatchObject({
      ...details,
      opponent: '',
    });
  });

  test('follows the match that was set up last, whatever its date', async () => {
    await addMatch({details: {date: '2062-09-01', bestOf: 3}});
    await addMatch({details: {bestOf: 5}});
    expect((await loadProposal()).details.bestOf).toBe(5);
  });

  test('keeps rules that were chosen for the last one', async () => {
    const rules = {...RULE_PRESETS.usav, substitutionLimit: 12};
    await addMatch({details: {rules}});
    expect((await loadProposal()).details.rules).toEqual(rules);
  });

  test('takes a season preset that has changed since', async () => {
    await addMatch({details: {rules: RULE_PRESETS.usav}});
    await runtime.repository.saveSeason({...TEST_SEASON, rulePresetId: 'fivb'});
    expect((await loadProposal()).details.rules).toEqual(RULE_PRESETS.fivb);
  });

  test('keeps venue, tournament and scrimmage on the same day', async () => {
    await addMatch({details: EVENT_DETAILS});
    expect((await loadProposal()).details).toMatchObject(EVENT_DETAILS);
  });

  test('drops venue, tournament and scrimmage on a later day', async () => {
    await addMatch({details: EVENT_DETAILS});
    runtime.clock.advanceTime(24 * HOUR_MS);
    expect((await loadProposal()).details).toMatchObject({
      venue: 'home',
      tournament: '',
      scrimmage: false,
    });
  });

  test('takes the last serve order in rotation 1', async () => {
    await addMatch({setup: {startRotation: 4}});
    expect((await loadProposal()).lineup).toMatchObject({
      lineup: TEST_SETUP.lineup,
      startRotation: 1,
    });
  });

  test('leaves the slot of an inactive player empty', async () => {
    await addMatch();
    const player = TEST_PLAYERS.find(({id}) => id === getPlayerId(12));
    await runtime.repository.savePlayers([{...player, active: false}]);
    expect((await loadProposal()).lineup.lineup[1]).toBeNull();
  });
});

describe('a start in set 2 at 11–9', () => {
  const lateStart = {
    skippedSets: [{winner: 'them', score: {us: 20, them: 25}}],
    score: {us: 11, them: 9},
  };

  test('has the scoreboard’s scores', async () => {
    expect(summarizeMatch(await addMatch({lateStart}))).toMatchObject({
      status: 'live',
      setsWon: {us: 0, them: 1},
      setScores: [
        {us: 20, them: 25},
        {us: 11, them: 9},
      ],
    });
  });

  test('invents no rally', async () => {
    const {sets} = analyzeMatch(await addMatch({lateStart}));
    expect(sets.map(({rallies}) => rallies)).toEqual([[], []]);
  });

  test('leaves set 1 out of per-set rates', async () => {
    expect(analyzeMatch(await addMatch({lateStart})).totals.setCount).toBe(1);
  });
});

test('a start after the deciding set’s side change is on the chosen side', async () => {
  const state = await addMatch({
    setup: {ourSide: 'right'},
    lateStart: {
      skippedSets: [
        {winner: 'us', score: null},
        {winner: 'them', score: null},
      ],
      score: {us: 9, them: 6},
    },
  });
  expect(state.sets[2].current.ourSide).toBe('right');
});

test('a damaged last match does not block the next one', async () => {
  const database = await openMemoryDatabase();
  runtime = await createSeededRuntime({database});
  await addMatch({details: {bestOf: 5}});
  await database.execute("UPDATE sets SET details = '{'");

  expect((await loadProposal()).details.bestOf).toBe(5);
});
