import {
  describeMomentum,
  describeOpponentKills,
  describeReception,
  describeScorers,
} from 'formatting/setFacts';
import {buildSetFactSheet} from 'stats/setFacts';

import {
  buildTestReport,
  playEvents,
  startTestMatch,
  TEST_PLAYERS,
} from '../../support/matches';
import {
  markLatestSpot,
  playInRotationOne,
  repeatRally,
  tagLatestOpponent,
} from '../../support/reports';

const PLAYERS_BY_ID = new Map(TEST_PLAYERS.map(player => [player.id, player]));
const DEEP_LEFT = [0.1, 0.9];
const SHORT_MIDDLE = [0.5, 0.1];

function describeFacts(recorder) {
  const set = buildTestReport(recorder).sets.at(-1);
  const facts = buildSetFactSheet(set);
  return {
    momentum: describeMomentum(facts.momentum, set.state.status),
    reception: describeReception(facts.reception, PLAYERS_BY_ID),
    scorers: describeScorers(facts.scorers, PLAYERS_BY_ID),
    opponentKills: describeOpponentKills(facts.opponentKills),
  };
}

const describeRallies = (...rallies) =>
  describeFacts(playInRotationOne(startTestMatch(), 'them', ...rallies));

const describePasses = (...passes) =>
  describeRallies(...passes.map(pass => `opp ${pass} 5 12 kill`)).reception;

function describeKillSpots(...spots) {
  const recorder = startTestMatch();
  for (const [x, y] of spots) {
    markLatestSpot(playInRotationOne(recorder, 'us', '5 opp opp-point'), x, y);
  }
  return describeFacts(recorder).opponentKills;
}

test('at 0–0 every fact says that it has nothing yet', () => {
  const facts = Object.values(describeFacts(startTestMatch()));
  expect(facts.map(({headline}) => headline)).toEqual([
    'No run',
    'No pass data',
    'No scorer',
    'No kills',
  ]);
});

test('a run names three causes and sums the others', () => {
  const {momentum} = describeRallies(
    'opp 7 error',
    'opp 7 error',
    'opp 3 5 12 opp opp-point',
    'opp 3 5 12 blocked',
    'opp 3 5 12 error',
    'opp 3 5 error',
  );
  expect(momentum).toEqual({
    label: 'Since 0–0',
    headline: 'Their run',
    details: ['Lost on 2 aces, 1 kill, 1 block, 2 other'],
    figure: {value: '0–6'},
  });
});

describe('whom they serve', () => {
  test('names the passer with the most receptions, with the average and its count', () => {
    expect(
      describePasses('7/1', '7/1', '7/2', '7/3', '7/1', '3/3'),
    ).toMatchObject({
      headline: '7 Novak',
      details: ['Passing 1.60 on 5 rated', '3 Brandt (1)'],
      figure: {value: '5', unit: 'of 6 passes'},
    });
  });

  test('names no target from four receptions', () => {
    expect(describePasses('7/1', '7/1', '7/1', '3/3')).toMatchObject({
      headline: 'Too few to tell',
      details: ['7 Novak (3), 3 Brandt (1)'],
    });
  });

  test('names no target when two passers are tied', () => {
    expect(
      describePasses('7/1', '7/1', '7/1', '3/3', '3/3', '3/3'),
    ).toMatchObject({
      headline: 'No one player',
      details: ['7 Novak (3), 3 Brandt (3)'],
    });
  });

  test('lists fewer than five ratings instead of averaging them', () => {
    const {details} = describePasses('7/3', '7/1', '7/1', '3/3', '3/2');
    expect(details[0]).toBe('Passes rated 1, 1, 3');
  });

  test('gives no average from aces alone', () => {
    const {reception} = describeRallies(
      ...repeatRally(4, 'opp 7 5 12 kill'),
      'opp 7 error',
    );
    expect(reception.details[0]).toBe('Too few passes rated, aced once');
  });
});

describe('who is scoring', () => {
  test('ranks players by kills, aces and blocks together', () => {
    const recorder = playInRotationOne(
      startTestMatch(),
      'us',
      '5 ace',
      '5 opp 3 5 9 kill',
      '5 opp 3 5 9 error',
      '5 opp 9 block',
    );
    expect(describeFacts(recorder).scorers).toMatchObject({
      headline: '9 Kim',
      details: ['1 kill on 2 swings, 1 block', '5 Lund (1)'],
      figure: {value: '2', unit: 'points'},
    });
  });

  test('leaves out kills by an unknown player', () => {
    expect(describeRallies('kill').scorers.headline).toBe('No scorer');
  });
});

describe('where their kills land', () => {
  test('names the leading zone of five marked kills', () => {
    expect(
      describeKillSpots(
        DEEP_LEFT,
        DEEP_LEFT,
        DEEP_LEFT,
        SHORT_MIDDLE,
        SHORT_MIDDLE,
      ),
    ).toMatchObject({
      headline: 'Deep left',
      details: ['Zone 5: 3 of 5 marked kills'],
    });
  });

  test('names no zone from four marked kills', () => {
    expect(describeKillSpots(...Array(4).fill(DEEP_LEFT)).headline).toBe(
      'Too few to tell',
    );
  });

  test('names no zone when two are tied', () => {
    const spots = [...Array(3).fill(DEEP_LEFT), ...Array(3).fill(SHORT_MIDDLE)];
    expect(describeKillSpots(...spots).headline).toBe('In no one zone');
  });

  test('names their leading tagged hitter', () => {
    const recorder = tagLatestOpponent(
      playEvents(startTestMatch(), '5 opp opp-point'),
      11,
    );
    expect(describeFacts(recorder).opponentKills.details).toContain(
      'Their #11 has 1 kill',
    );
  });
});

describe('with endings only', () => {
  const describeEndings = (...rallies) =>
    describeFacts(
      playInRotationOne(
        startTestMatch({match: {endingsOnly: true}}),
        'them',
        ...rallies,
      ),
    );

  test('counts aces and names no serve target', () => {
    expect(describeEndings(...repeatRally(5, '7 ace')).reception).toMatchObject(
      {
        headline: 'No pass data',
        details: ['Aced: 7 Novak (5)'],
        figure: {value: '5', unit: 'aces'},
      },
    );
  });

  test('gives kills without swings', () => {
    expect(describeEndings('12 kill', '12 kill').scorers.details).toEqual([
      '2 kills',
    ]);
  });
});
