import {addPlayers} from 'operations/roster';

import {
  addMatch,
  createBackupText,
  createEmptyDevice,
  createSeasonDevice,
  dumpDatabase,
  previewText,
  restoreText,
  transferSeason,
} from '../../../support/devices';
import {getPlayerId, TEST_PLAYERS, TEST_SEASON} from '../../../support/matches';

let first;
let second;
let matchId;
let initialText;

beforeEach(async () => {
  first = await createSeasonDevice();
  second = await createEmptyDevice();
  matchId = await addMatch(first);
  initialText = await createBackupText(first);
  await restoreText(second, initialText);
});

const listPlayers = device => device.repository.listPlayers(TEST_SEASON.id);

const findPlayer = async (device, playerId) =>
  (await listPlayers(device)).find(({id}) => id === playerId);

async function editPlayer(device, playerId, changes) {
  await device.repository.savePlayers([
    {...(await findPlayer(device, playerId)), ...changes},
  ]);
}

const renumberPlayer = (device, playerId, number) =>
  editPlayer(device, playerId, {number, jersey: String(number)});

async function addGuest(device, name = '') {
  const [guest] = await addPlayers(device, TEST_SEASON.id, [
    {jersey: '23', name, positions: []},
  ]);
  return guest.id;
}

const listGuests = async device =>
  (await listPlayers(device)).filter(
    ({id}) => !TEST_PLAYERS.some(player => player.id === id),
  );

describe('season details', () => {
  const renameSeason = (device, name) =>
    device.repository.saveSeason({...TEST_SEASON, name});
  const loadSeasonName = async device =>
    (await device.repository.loadSeason(TEST_SEASON.id)).name;

  test('follow an edit made elsewhere', async () => {
    await renameSeason(second, 'Varsity');

    await transferSeason(second, first);

    expect(await loadSeasonName(first)).toBe('Varsity');
  });

  test('survive an older backup', async () => {
    await renameSeason(first, 'Varsity');

    await restoreText(first, initialText);

    expect(await loadSeasonName(first)).toBe('Varsity');
  });

  test('are kept when both devices edited them', async () => {
    await renameSeason(first, 'Varsity');
    await renameSeason(second, 'Juniors');

    await transferSeason(second, first);

    expect(await loadSeasonName(first)).toBe('Varsity');
  });

  test('do not count as edited after a save without changes', async () => {
    await renameSeason(first, TEST_SEASON.name);
    await renameSeason(second, 'Juniors');

    await transferSeason(second, first);

    expect(await loadSeasonName(first)).toBe('Juniors');
  });
});

test('edits to different players on two devices are both kept', async () => {
  await editPlayer(first, getPlayerId(5), {name: 'First edit'});
  await editPlayer(second, getPlayerId(7), {name: 'Second edit'});

  await transferSeason(second, first);

  expect((await listPlayers(first)).map(({name}) => name)).toEqual(
    expect.arrayContaining(['First edit', 'Second edit']),
  );
});

test('two players can swap numbers', async () => {
  await renumberPlayer(second, getPlayerId(5), 50);
  await renumberPlayer(second, getPlayerId(7), 5);
  await renumberPlayer(second, getPlayerId(5), 7);

  await transferSeason(second, first);

  expect(await listPlayers(first)).toEqual(await listPlayers(second));
});

test('a player keeps their number when the new one is taken on this device', async () => {
  await addGuest(first);
  await renumberPlayer(second, getPlayerId(5), 23);

  await transferSeason(second, first);

  expect(await findPlayer(first, getPlayerId(5))).toMatchObject({number: 5});
});

test('refuses a roster that would need more than 100 numbers', async () => {
  const details = Array.from({length: 50}, (_, index) => ({
    jersey: String(50 + index),
    name: '',
    positions: [],
  }));
  await addPlayers(first, TEST_SEASON.id, details);
  await addPlayers(second, TEST_SEASON.id, details);

  await expect(transferSeason(second, first)).rejects.toThrow(
    'more than 100 players',
  );
});

describe('a guest number that was added on both devices', () => {
  test('becomes one player when one copy has no name', async () => {
    const guestId = await addGuest(first);
    await addGuest(second, 'Dana Cole');

    await transferSeason(second, first);

    expect(await listGuests(first)).toMatchObject([
      {id: guestId, number: 23, name: 'Dana Cole'},
    ]);
  });

  test('credits restored touches to the merged player', async () => {
    const guestId = await addGuest(first);
    const recorder = await second.recorders.openRecorder(matchId);
    recorder.dispatch({type: 'recordTouch', playerId: await addGuest(second)});

    await transferSeason(second, first);

    const {sets} = await first.repository.loadMatchLog(matchId);
    expect(sets[0].events[0].touches).toMatchObject([{playerId: guestId}]);
  });

  test('leaves the match identical when it returns with the other id', async () => {
    await addGuest(first);
    const recorder = await second.recorders.openRecorder(matchId);
    recorder.dispatch({type: 'recordTouch', playerId: await addGuest(second)});
    await transferSeason(second, first);

    const {matches} = await previewText(second, await createBackupText(first));

    expect(matches[0].relation).toBe('identical');
  });

  test('stays one player when it returns under a new number', async () => {
    const firstGuestId = await addGuest(first);
    const secondGuestId = await addGuest(second);
    await transferSeason(second, first);
    await renumberPlayer(first, firstGuestId, 30);

    await transferSeason(first, second);

    expect(await listGuests(second)).toMatchObject([
      {id: secondGuestId, number: 30},
    ]);
  });

  test('becomes two players when the names differ', async () => {
    await addGuest(first, 'Dana Cole');
    await addGuest(second, 'Robin Vega');

    await transferSeason(second, first);

    expect(await listGuests(first)).toMatchObject([
      {number: 23, name: 'Dana Cole'},
      {number: 99, name: 'Robin Vega'},
    ]);
  });

  test('becomes one player despite the names when the user says so', async () => {
    await addGuest(first, 'Dana Cole');
    const guestId = await addGuest(second, 'D. Cole');

    await transferSeason(second, first, {isSamePlayer: {[guestId]: true}});

    expect(await listGuests(first)).toMatchObject([{name: 'Dana Cole'}]);
  });

  test.each([true, false])(
    'is not added again by a second restore after isSamePlayer=%s',
    async isSame => {
      await addGuest(first, 'Dana Cole');
      const guestId = await addGuest(second, 'D. Cole');
      await transferSeason(second, first, {isSamePlayer: {[guestId]: isSame}});
      const rows = await dumpDatabase(first);

      await transferSeason(second, first);

      expect(await dumpDatabase(first)).toEqual(rows);
    },
  );
});
