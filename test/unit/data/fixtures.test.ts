import {BACKUP_FORMAT_VERSION} from 'configuration/backup';
import {SCHEMA_VERSION} from 'data/sqlite/schema';
import {loadSeasonRoster} from 'operations/roster';

import {openMemoryDatabase} from '../../../dev/node/memoryDatabase';
import {createEmptyDevice, restoreText} from '../../support/devices';
import {listFixtureVersions, readFixture} from '../../support/storageFixtures';

async function loadContent(device) {
  const {repository} = device;
  const [season] = await repository.listSeasons();
  const matches = await repository.listMatches(season.id);
  return {
    ...(await loadSeasonRoster(device, season.id)),
    logs: await Promise.all(matches.map(({id}) => repository.loadMatchLog(id))),
  };
}

describe.each(listFixtureVersions())('fixtures of %s', version => {
  const expected = JSON.parse(readFixture(`${version}/expected.json`));

  test('the database opens with all of its content', async () => {
    const device = await createEmptyDevice(
      readFixture(`${version}/database.sqlite`),
    );

    expect(await loadContent(device)).toMatchObject(expected);
  });

  test('the backup restores with all of its content', async () => {
    const device = await createEmptyDevice();

    await restoreText(
      device,
      readFixture(`${version}/backup.jsonl`).toString(),
    );

    expect(await loadContent(device)).toMatchObject(expected);
  });
});

test('fixtures exist for the current schema and backup format', async () => {
  const fixtureVersions = [];
  for (const version of listFixtureVersions()) {
    const database = await openMemoryDatabase(
      readFixture(`${version}/database.sqlite`),
    );
    const {rows} = await database.execute('PRAGMA user_version');
    const [formatLine] = readFixture(`${version}/backup.jsonl`)
      .toString()
      .split('\n');
    fixtureVersions.push({
      schema: rows[0].user_version,
      backup: JSON.parse(formatLine).version,
    });
  }

  expect(fixtureVersions).toContainEqual({
    schema: SCHEMA_VERSION,
    backup: BACKUP_FORMAT_VERSION,
  });
});
