import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/storage');

export const listFixtureVersions = () => readdirSync(FIXTURE_DIRECTORY);

export const readFixture = relativePath =>
  readFileSync(path.join(FIXTURE_DIRECTORY, relativePath));
