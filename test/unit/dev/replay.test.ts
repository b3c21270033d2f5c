import {execFileSync} from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const SCRIPT = {
  name: 'invented',
  rules: 'standard',
  bestOf: 3,
  date: '2026-09-01',
  roster: [1, 2, 3, 4, 5, 6, 7].map(number => ({
    number,
    positions: number === 1 ? ['S'] : [],
  })),
  sets: [
    {
      lineup: [1, 2, 3, 4, 5, 6],
      liberos: [],
      firstServer: 'them',
      events: ['opp 5/2 1 4 kill', 'ace', 'undo', 'sub 7 1', 'timeout us'],
    },
  ],
};

let directory;
let summary;

beforeAll(() => {
  directory = mkdtempSync(join(tmpdir(), 'replay-'));
  const scriptPath = join(directory, 'script.json');
  writeFileSync(scriptPath, JSON.stringify(SCRIPT));
  const output = execFileSync(
    'npm',
    ['run', '-s', 'replay', '--', '--export', directory, scriptPath],
    {encoding: 'utf8', env: {...process.env, TZ: 'America/Los_Angeles'}},
  );
  summary = JSON.parse(output);
});

afterAll(() => rmSync(directory, {recursive: true}));

test('it prints the score, the kinds and the box score', () => {
  expect(summary).toMatchObject({
    sets: [[1, 0]],
    sideOuts: [1, 1],
    kinds: [['pass', 'set', 'attack']],
    players: {1: {A: 1}, 4: {K: 1, TA: 1}},
  });
});

test('it lists a refused event', () => {
  expect(summary.refused).toEqual(['sub 7 1: That player is not on court.']);
});

test('--export writes every format', () => {
  expect(readdirSync(join(directory, 'invented')).sort()).toEqual([
    'box-score.csv',
    'hudl.xml',
    'match.dvw',
    'maxpreps.txt',
    'rallies.vtt',
    'report.html',
    'sportscode.xml',
    'touches.csv',
    'vbgame.xml',
  ]);
});

test.each([
  ['report.html', 'Tue, Sep 1, 2026'],
  ['vbgame.xml', 'date="09/01/2026"'],
  ['match.dvw', '2026/09/01;18.00.00'],
])(
  '%s keeps the date of an evening match in Los Angeles',
  (fileName, expectedText) => {
    expect(
      readFileSync(join(directory, 'invented', fileName), 'utf8'),
    ).toContain(expectedText);
  },
);
