import CRC32 from 'crc-32';
import fc from 'fast-check';

import {MAX_BACKUP_BYTES} from 'configuration/backup';
import {BackupError, parseBackup, parseBackupMatch} from 'imports/backup';
import {previewRestore} from 'operations/backup/previewRestore';
import {foldMatch} from 'rules/foldMatch';
import {analyzeMatch} from 'stats/analyzeMatch';

import {
  addMatch,
  createBackupText,
  createEmptyDevice,
  createSeasonDevice,
  dumpDatabase,
  recordEvents,
  restoreText,
} from '../../support/devices';
import {readFixture} from '../../support/storageFixtures';
import {TEST_PLAYERS, TEST_SEASON} from '../../support/matches';

const MANIFEST_LINE = 1;
const FIRST_MATCH_LINE = 2;
const FUZZ_OPTIONS = {seed: 2026, numRuns: 1000};

let validText;

beforeAll(async () => {
  const device = await createSeasonDevice();
  await recordEvents(
    device,
    await addMatch(device),
    '5 serve-error',
    'opp 7/2 5 12 kill',
  );
  await addMatch(device, {opponent: 'Westview'});
  validText = await createBackupText(device);
});

function parseWholeBackup(text) {
  const {manifest, matchLines} = parseBackup(text);
  return {
    manifest,
    matches: matchLines.map(line => parseBackupMatch(line, manifest)),
  };
}

/** Edits a line's content and recomputes its checksum, so that only the schema can refuse it. */
function editContent(text, lineIndex, mutateContent) {
  const lines = text.split('\n');
  const {content} = JSON.parse(lines[lineIndex]);
  mutateContent(content);
  lines[lineIndex] = JSON.stringify({
    checksum: CRC32.str(JSON.stringify(content)),
    content,
  });
  return lines.join('\n');
}

const editManifest = mutateManifest => text =>
  editContent(text, MANIFEST_LINE, mutateManifest);
const editLog = mutateLog => text =>
  editContent(text, FIRST_MATCH_LINE, ({value}) => mutateLog(value));

test.each([
  ['a byte order mark', text => `\uFEFF${text}`],
  ['Windows line ends', text => text.replaceAll('\n', '\r\n')],
  ['blank lines', text => `\n${text.replaceAll('\n', ' \n\n')}`],
  ['no final line end', text => text.trimEnd()],
  ['spaces between values', text => text.replaceAll('":', '": ')],
])('reads a file with %s', (_name, changeText) => {
  expect(parseWholeBackup(changeText(validText))).toEqual(
    parseWholeBackup(validText),
  );
});

test.each([
  ['an empty file', () => '', 'not a Rallybook backup'],
  ['a roster', () => 'Number,Name\n12,Ana', 'not a Rallybook backup'],
  [
    'a newer version',
    text => text.replace('"version":1', '"version":2'),
    'newer version of Rallybook',
  ],
  [
    'a reformatted file',
    text => text.replaceAll('{', '{\n'),
    'its first line was changed',
  ],
  [
    'a file cut off in a match',
    text => text.slice(0, -50),
    'Westview (Tue, Sep 1, 2026) is cut off',
  ],
  [
    'a file cut off between matches',
    text => text.split('\n').slice(0, 3).join('\n'),
    'should hold 2 matches but has 1',
  ],
  [
    'a file cut off in the roster',
    text => text.slice(0, 400),
    'the season and roster is cut off',
  ],
  [
    'a changed digit',
    text => text.replace('"rating":2', '"rating":3'),
    'Eastside (Tue, Sep 1, 2026) was changed',
  ],
  [
    'an unknown outcome',
    editLog(log => (log.sets[0].events[1].outcome = 'spike')),
    'sets.0.events.1.outcome',
  ],
  [
    'an impossible date',
    editLog(log => (log.match.date = '2026-02-30')),
    'match.date',
  ],
  [
    'a set of another match',
    editLog(log => (log.sets[0].matchId = 'other')),
    'invalid value (value.sets)',
  ],
  [
    'a match of another season',
    editLog(log => (log.match.seasonId = 'other')),
    'Eastside (Tue, Sep 1, 2026) is missing',
  ],
  [
    'a player who is not on the roster',
    editLog(log => (log.sets[0].lineup[0] = '#77')),
    'not on its roster',
  ],
  [
    'a player of another season',
    editManifest(({players}) => (players[0].value.seasonId = 'other')),
    'invalid value (players)',
  ],
  [
    'a repeated jersey',
    editManifest(({players}) =>
      Object.assign(players[0].value, {number: 5, jersey: '05'}),
    ),
    'invalid value (players)',
  ],
  [
    'a repeated match',
    editManifest(({matches}) => (matches[1].id = matches[0].id)),
    'invalid value (matches)',
  ],
])(
  'refuses %s by name and stores nothing',
  async (_name, changeText, message) => {
    const device = await createEmptyDevice();
    const rows = await dumpDatabase(device);

    await expect(restoreText(device, changeText(validText))).rejects.toThrow(
      message,
    );

    expect(await dumpDatabase(device)).toEqual(rows);
  },
);

test('refuses a player id that another season uses', async () => {
  const device = await createEmptyDevice();
  await device.repository.saveSeason({...TEST_SEASON, id: 'other'});
  await device.repository.savePlayers([
    {...TEST_PLAYERS[0], seasonId: 'other'},
  ]);

  await expect(restoreText(device, validText)).rejects.toThrow(
    'belongs to another season',
  );
});

test('refuses an oversized file unread', async () => {
  const file = {
    fileName: 'game.mov',
    byteCount: MAX_BACKUP_BYTES + 1,
    readText: jest.fn(),
  };

  await expect(previewRestore(await createEmptyDevice(), file)).rejects.toThrow(
    '50 MB limit',
  );

  expect(file.readText).not.toHaveBeenCalled();
});

describe('fuzzing', () => {
  const fixtureText = readFixture('v1/backup.jsonl').toString();

  /** Null for a refusal. Any other error fails the test. */
  function parseOrRefuse(text) {
    try {
      return parseWholeBackup(text);
    } catch (error) {
      expect(error).toBeInstanceOf(BackupError);
      return null;
    }
  }

  function listFields(parent) {
    return Object.entries(parent).flatMap(([key, value]) => [
      {parent, key},
      ...(typeof value === 'object' && value !== null ? listFields(value) : []),
    ]);
  }

  test('damaged text is refused or read unchanged', () => {
    const expected = parseWholeBackup(fixtureText);
    fc.assert(
      fc.property(
        fc.noBias(fc.nat(fixtureText.length)),
        fc.nat(3),
        fc.string({maxLength: 2}),
        (offset, deletedCount, inserted) => {
          const backup = parseOrRefuse(
            fixtureText.slice(0, offset) +
              inserted +
              fixtureText.slice(offset + deletedCount),
          );

          expect([null, expected]).toContainEqual(backup);
        },
      ),
      FUZZ_OPTIONS,
    );
  });

  test('any value under a valid checksum is refused, or restores to readable matches', async () => {
    const valueArbitrary = fc.oneof(
      fc.jsonValue({maxDepth: 1}),
      fc.constantFrom(
        undefined,
        null,
        0,
        7,
        -1,
        1e15,
        '',
        'opp',
        '#12',
        'deleted:x',
        '__proto__',
        [],
      ),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(MANIFEST_LINE, FIRST_MATCH_LINE),
        fc.noBias(fc.nat()),
        valueArbitrary,
        async (lineIndex, fieldIndex, value) => {
          const text = editContent(fixtureText, lineIndex, content => {
            const fields = listFields(content);
            const {parent, key} = fields[fieldIndex % fields.length];
            parent[key] = value;
          });
          const backup = parseOrRefuse(text);
          if (backup === null) {
            return;
          }
          const device = await createEmptyDevice();
          await restoreText(device, text);
          const log = await device.repository.loadMatchLog(
            backup.manifest.matches[0].id,
          );

          expect(() => analyzeMatch(foldMatch(log))).not.toThrow();
        },
      ),
      FUZZ_OPTIONS,
    );
  });
});
