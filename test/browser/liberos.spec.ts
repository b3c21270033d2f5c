import {countTaps, expect, pressButtons, test} from './support/app';
import {
  chooseFromMore,
  expectStatus,
  expectTrail,
  tapRallies,
} from './support/live';
import {getChoice, startTwoLiberoMatch} from './support/setup';

/** Loses the serve and wins it back `rotationCount` times. */
async function rotateTeam(page, rotationCount) {
  for (let index = 0; index < rotationCount; index += 1) {
    await tapRallies(page, 'opp opp-point', 'opp opp-error');
  }
}

test.beforeEach(({page}) => startTwoLiberoMatch(page));

test('either libero takes a touch without a libero change', async ({page}) => {
  await tapRallies(page, '5 opp 18 opp 3');
  await expectTrail(page, [
    '5 serve',
    'Opp attack',
    '18 dig',
    'Opp attack',
    '3 dig',
  ]);
});

test('after one tapped serve, an ace by the libero costs one tap', async ({
  page,
}) => {
  await rotateTeam(page, 2);
  await tapRallies(page, '3 opp opp-error');
  expect(await countTaps(page, () => tapRallies(page, 'ace'))).toBe(1);
  await expectStatus(page, 'Ace by 3 Brandt');
});

test('the second libero takes over the serve with a libero change', async ({
  page,
}) => {
  await rotateTeam(page, 2);
  await tapRallies(page, '3 ace');
  await chooseFromMore(page, 'Libero');
  await getChoice(page, 'Which libero', '18 Demir').click();
  await pressButtons(page, 'In for 9 Kim', 'Ace');
  await expectStatus(page, 'Ace by 18 Demir');
});

test('outside the serving slot, a first tap on the libero is a dig', async ({
  page,
}) => {
  await rotateTeam(page, 2);
  await tapRallies(page, '3 ace');
  await rotateTeam(page, 1);
  await tapRallies(page, '3');
  await expectTrail(page, ['3 dig']);
});
