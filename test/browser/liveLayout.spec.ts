import {
  expect,
  expectAccessible,
  pressButtons,
  test,
  VIEWPORTS,
} from './support/app';
import {
  chooseFromMore,
  getPlayerButton,
  openLiveMatch,
  tapRallies,
} from './support/live';
import {startTwoLiberoMatch} from './support/setup';

const getButtonBoxes = page =>
  page.getByRole('button').evaluateAll(buttons =>
    buttons.map(button => ({
      label: button.ariaLabel,
      isTouchChip: button.closest('[data-testid="touch-trail"]') !== null,
      ...button.getBoundingClientRect().toJSON(),
    })),
  );

for (const viewport of [
  ...Object.values(VIEWPORTS),
  {width: 640, height: 360},
  {width: 960, height: 600},
]) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({viewport});
    test.beforeEach(({page}) => openLiveMatch(page));

    test('every target is on screen and at least 44 wide and high', async ({
      page,
    }) => {
      await tapRallies(page, '5 opp 3 5 12 opp 3');
      const boxes = await getButtonBoxes(page);
      const invalidBoxes = boxes.filter(
        box =>
          box.width < 44 ||
          box.height < 44 ||
          box.left < 0 ||
          box.top < 0 ||
          box.right > viewport.width ||
          box.bottom > viewport.height,
      );
      expect(boxes.length).toBeGreaterThan(30);
      expect(invalidBoxes).toEqual([]);
    });

    test('no button moves during a rally', async ({page}) => {
      const initialBoxes = await getButtonBoxes(page);
      for (const tap of ['5', 'opp/2', '3', '5', '12']) {
        await tapRallies(page, tap);
        expect(
          (await getButtonBoxes(page)).filter(box => !box.isTouchChip),
        ).toEqual(initialBoxes);
      }
    });
  });
}

test('no buttons overlap with two liberos between the system bars of a small phone', async ({
  page,
}) => {
  await startTwoLiberoMatch(page);
  await page.setViewportSize({width: 360, height: 560});
  await tapRallies(page, '5');
  const boxes = await getButtonBoxes(page);
  const overlappingBoxes = boxes.filter(box =>
    boxes.some(
      other =>
        other !== box &&
        box.left < other.right &&
        other.left < box.right &&
        box.top < other.bottom &&
        other.top < box.bottom,
    ),
  );
  expect(overlappingBoxes).toEqual([]);
});

test('in landscape a side change is a half turn', async ({page}) => {
  await page.setViewportSize(VIEWPORTS.tabletLandscape);
  await openLiveMatch(page);
  const getDirectionFromZone1ToZone4 = async () => {
    const [zone1, zone4] = [
      await getPlayerButton(page, 5).boundingBox(),
      await getPlayerButton(page, 15).boundingBox(),
    ];
    return [Math.sign(zone4.x - zone1.x), Math.sign(zone4.y - zone1.y)];
  };
  expect(await getDirectionFromZone1ToZone4()).toEqual([1, -1]);
  await chooseFromMore(page, 'Swap sides');
  expect(await getDirectionFromZone1ToZone4()).toEqual([-1, 1]);
});

for (const buttonNames of [
  [],
  ['More'],
  ['More', 'Libero'],
  ['More', 'Rotation Fix'],
  ['More', 'End Set'],
  ['More', 'End Match', 'End Match'],
  ['12 attack'],
]) {
  test(`Live is accessible after pressing [${buttonNames}]`, async ({page}) => {
    await openLiveMatch(page);
    await tapRallies(page, '5 opp/2 3 5 12');
    await pressButtons(page, ...buttonNames);
    await expectAccessible(page);
  });
}
