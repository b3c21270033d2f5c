import {expect, getButton, pressButtons} from './app';

const OUTCOME_LABELS = {
  kill: 'Kill',
  error: 'Error',
  ace: 'Ace',
  'serve-error': 'Serve Error',
  block: 'Block',
  blocked: 'Blocked',
  'opp-error': 'Opponent Error',
  'opp-point': 'Opponent Point',
};
const OPPONENT_LABELS = {block: 'Their block', freeball: 'Free ball'};

export async function openLiveMatch(page, variant = 'live') {
  await page.goto(`/?sample=${variant}`);
  await expect(getButton(page, 'Kill')).toBeVisible();
}

/** A player's button on the court. Trail chips ("12 attack") have a lower-case second word. */
export const getPlayerButton = (page, jersey) =>
  page.getByRole('button', {name: new RegExp(`^${jersey}( [^a-z].*)?$`)});

async function tapWord(page, word) {
  if (word in OUTCOME_LABELS) {
    return pressButtons(page, OUTCOME_LABELS[word]);
  }
  const [, subject, rating, mark] = /^(opp|\?|\d+)(?:\/(\d))?(?:=(\w+))?$/.exec(
    word,
  );
  if (subject === 'opp') {
    await pressButtons(page, OPPONENT_LABELS[mark] ?? 'Opponent');
  } else {
    await (
      subject === '?'
        ? getButton(page, 'Unknown')
        : getPlayerButton(page, subject)
    ).click();
    if (mark === 'freeball') {
      await pressButtons(page, 'Sent free');
    }
  }
  if (rating !== undefined) {
    await pressButtons(page, `Pass rating ${rating}`);
  }
}

/** Taps rallies in replay notation, such as 'opp 3/2 5 12 kill'. */
export async function tapRallies(page, ...rallies) {
  for (const word of rallies.flatMap(rally => rally.split(' '))) {
    await tapWord(page, word);
  }
}

async function getScore(page) {
  return [
    Number(await page.getByTestId('score-us').textContent()),
    Number(await page.getByTestId('score-them').textContent()),
  ];
}

export async function expectScore(page, usScore, themScore) {
  await expect.poll(() => getScore(page)).toEqual([usScore, themScore]);
}

export async function expectRotation(page, rotation) {
  await expect(page.getByTestId('rotation')).toHaveText(
    new RegExp(` ${rotation}$`),
  );
}

export async function expectStatus(page, text) {
  await expect(page.getByTestId('live-status')).toHaveText(text);
}

export async function expectTrail(page, labels) {
  const chips = page.getByTestId('touch-trail').getByRole('button');
  await expect
    .poll(() =>
      chips.evaluateAll(elements => elements.map(element => element.ariaLabel)),
    )
    .toEqual(labels);
}

/** Taps outcomes without touches, keeping the score level for as long as possible. */
export async function tapToScore(page, usTarget, themTarget) {
  for (
    let [us, them] = await getScore(page);
    us < usTarget || them < themTarget;
    [us, them] = await getScore(page)
  ) {
    await tapRallies(
      page,
      them < themTarget && (them < us || us === usTarget)
        ? 'opp opp-point'
        : 'opp opp-error',
    );
  }
}

export const chooseFromMore = (page, name) => pressButtons(page, 'More', name);

/** `x` and `y` are fractions of the landing area, its out-of-bounds band included. */
export async function tapLandingArea(page, x, y) {
  const area = page.getByTestId('landing-court').filter({visible: true});
  const {width, height} = await area.boundingBox();
  await area.click({position: {x: x * width, y: y * height}});
}
