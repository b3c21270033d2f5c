import {expect, getButton, getCenter, pressButtons, test} from './support/app';
import {
  chooseFromMore,
  expectTrail,
  openLiveMatch,
  tapRallies,
} from './support/live';

/** Taps where each control is, with the page's clock paused so that no time passes between the taps. */
async function tapInSuccession(page, firstControl, secondControl) {
  await firstControl.click({trial: true});
  await page.clock.pauseAt(Date.now() + 60_000);
  for (const control of [firstControl, secondControl]) {
    const {x, y} = await getCenter(control);
    await page.mouse.click(x, y);
  }
  await page.clock.resume();
}

async function expectNoRecordedTouch(page) {
  await tapRallies(page, '5');
  await expectTrail(page, ['5 serve']);
}

test.beforeEach(async ({page}) => {
  await page.clock.install();
  await openLiveMatch(page);
});

test('a second tap does not reach the dialog that the first opened', async ({
  page,
}) => {
  await chooseFromMore(page, 'Match settings');
  await tapInSuccession(
    page,
    getButton(page, 'Delete match'),
    getButton(page, 'Delete'),
  );
  await pressButtons(page, 'Cancel');
  await expect(getButton(page, 'Delete match')).toBeVisible();
});

test('a second tap does not reach a dialog that replaced another', async ({
  page,
}) => {
  await pressButtons(page, 'Timeout', 'Our timeout', 'Back');
  await chooseFromMore(page, 'Rally Log');
  await pressButtons(page.getByTestId('log-list'), /timeout/i);
  const deleteButton = getButton(page, 'Delete');
  await tapInSuccession(page, deleteButton, deleteButton);
  await expect(page.getByRole('dialog', {name: /^Delete/})).toBeVisible();
});

test('a second tap does not reach the screen below a closed dialog', async ({
  page,
}) => {
  await pressButtons(page, 'More');
  await tapInSuccession(
    page,
    getButton(page, 'Close'),
    getButton(page, 'Opponent'),
  );
  await expectNoRecordedTouch(page);
});

test('a second tap does not reach the scene that a dialog returned to', async ({
  page,
}) => {
  await chooseFromMore(page, 'Catch up');
  await pressButtons(page, 'Increase Eastside score', 'Back');
  await tapInSuccession(
    page,
    getButton(page, 'Discard'),
    getButton(page, 'Opponent'),
  );
  await expectNoRecordedTouch(page);
});

test('a second tap does not edit the touch that the first selected', async ({
  page,
}) => {
  await tapRallies(page, '5 opp');
  await pressButtons(page, '5 serve');
  await tapInSuccession(
    page,
    page.getByRole('radio', {name: 'Opp attack'}),
    getButton(page, 'Remove touch'),
  );
  await pressButtons(page, 'Done');
  await expectTrail(page, ['5 serve', 'Opp attack']);
});

test('a second tap does not reach Live from a scene that closed', async ({
  page,
}) => {
  await pressButtons(page, 'Timeout', 'Our timeout');
  await tapInSuccession(
    page,
    getButton(page, 'Back to match'),
    getButton(page, 'Opponent'),
  );
  await expectNoRecordedTouch(page);
});

test('a second tap does not reach the scene that Live opened', async ({
  page,
}) => {
  // The first visit loads the scene, which a paused clock would prevent.
  await pressButtons(page, 'Sub', 'Back');
  await tapInSuccession(page, getButton(page, 'Sub'), getButton(page, 'Back'));
  await getButton(page, 'Back').click({trial: true});
  await expect(getButton(page, 'Opponent')).toBeHidden();
});
