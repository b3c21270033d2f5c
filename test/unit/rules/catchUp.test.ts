import {
  applyMissedPoints,
  classifyScore,
  setMissedPointCount,
} from 'rules/catchUp';

import {getLastSet, startTestMatch} from '../../support/matches';

test.each([
  [4, ['us', 'them', 'us', 'us', 'us']],
  [2, ['us', 'them', 'us']],
  [1, ['us', 'them']],
  [-1, ['them']],
])(
  'setting our missed points to %i keeps the order of the rest',
  (pointCount, expected) => {
    expect(setMissedPointCount(['us', 'them', 'us'], 'us', pointCount)).toEqual(
      expected,
    );
  },
);

test.each([
  [['us', 'us', 'them'], {servingTeam: 'them', rotation: 1}],
  [['them', 'us', 'us'], {servingTeam: 'us', rotation: 2}],
  [['them', 'us', 'them', 'us'], {servingTeam: 'us', rotation: 3}],
])(
  'from our serve, the missed points %j lead to %j',
  (pointWinners, expected) => {
    const {current} = getLastSet(startTestMatch());

    expect(applyMissedPoints(current, pointWinners)).toMatchObject(expected);
  },
);

test.each([
  [0, 0, null, 'inPlay'],
  [31, 30, null, 'inPlay'],
  [25, 10, null, 'endsSet'],
  [30, 32, null, 'endsSet'],
  [27, 26, 27, 'endsSet'],
  [26, 10, null, 'pastSetEnd'],
  [9, 111, null, 'pastSetEnd'],
  [27, 27, 27, 'pastSetEnd'],
])('%i–%i in a set to 25 with cap %s is %s', (us, them, cap, expected) => {
  expect(classifyScore({us, them}, {target: 25, cap, startingScore: 0})).toBe(
    expected,
  );
});
