import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import {createSimulatedEnvironment} from '../../dev/simulatedEnvironment';
import {
  playEvents,
  playToScore,
  startNextSet,
  startTestMatch,
} from '../support/matches';
import {createSeededRuntime} from '../support/memoryRepository';
import {renderApp} from '../support/renderApp';
import {
  markLatestSpot,
  playInRotationOne,
  repeatRally,
  tagLatestOpponent,
} from '../support/reports';

async function pressTexts(...texts) {
  for (const text of texts) {
    fireEvent.press(await screen.findByText(text));
  }
}

const pressLabel = async label =>
  fireEvent.press(await screen.findByLabelText(label));

/** Stores each match as final and opens the season. */
async function openSeason(recorders) {
  recorders.forEach(recorder =>
    recorder.dispatch({type: 'updateMatch', changes: {endedManually: true}}),
  );
  const {repository} = await createSeededRuntime({recorders});
  const services = renderApp(repository);
  await pressTexts('Fall');
  return services;
}

async function openReports(recorder) {
  const services = await openSeason([recorder]);
  await pressTexts('Eastside');
  await screen.findByText('Box score');
  return services;
}

const playAces = aceCount =>
  playEvents(startTestMatch(), ...repeatRally(aceCount, 'ace'));

/** 5 Lund has two aces in set 1 and one in set 2. */
const playTwoSets = () =>
  playInRotationOne(startNextSet(playToScore(playAces(2), 25, 0)), 'us', 'ace');

describe('empty states', () => {
  test.each([
    ['Box score', /each player’s kills/],
    ['Rotations', /which rotations win/],
    ['Ratings', /tap 0 to 3/],
    ['Charts', /tap the court/],
    ['Opponent', /tap Opponent/],
  ])('the %s tab explains what to record', async (tab, expectedHint) => {
    await openReports(startTestMatch());
    await pressTexts(tab);
    expect(await screen.findByText(expectedHint)).toBeOnTheScreen();
  });

  test('the Charts tab explains how to mark a spot when rallies have none', async () => {
    await openReports(playAces(1));
    await pressTexts('Charts');
    expect(await screen.findByText('No spots marked')).toBeOnTheScreen();
  });

  test('the setter’s zones ask for a setter when none is marked', async () => {
    await openReports(
      playEvents(startTestMatch({setup: {setterIds: []}}), 'ace'),
    );
    await pressTexts('Rotations', 'By setter’s zone');
    expect(await screen.findByText('No setter marked')).toBeOnTheScreen();
  });
});

describe('match report', () => {
  test('opens on the whole match', async () => {
    await openReports(playTwoSets());
    expect(screen.getByLabelText('5 Lund, Aces: 3')).toBeOnTheScreen();
  });

  test('narrows to the selected set', async () => {
    await openReports(playTwoSets());
    await pressTexts('Set 2');
    expect(await screen.findByLabelText('5 Lund, Aces: 1')).toBeOnTheScreen();
  });

  test('shows per-set rates in a column group', async () => {
    await openReports(playTwoSets());
    await pressTexts('Serve');
    expect(
      await screen.findByLabelText('5 Lund, Aces per set: 3 in 2, 1.50'),
    ).toBeOnTheScreen();
  });

  test('notes endings-only rallies', async () => {
    await openReports(
      playEvents(startTestMatch({match: {endingsOnly: true}}), '12 kill'),
    );
    expect(screen.getByText(/1 rally has only its ending/)).toBeOnTheScreen();
  });

  test('filters the attack chart by player', async () => {
    const recorder = startTestMatch();
    markLatestSpot(
      playInRotationOne(recorder, 'them', 'opp 7 5 12 kill'),
      0.9,
      0.9,
    );
    markLatestSpot(
      playInRotationOne(recorder, 'them', 'opp 7 5 9 kill'),
      0.1,
      0.9,
    );
    await openReports(recorder);
    await pressTexts('Charts', '9 Kim');
    expect(
      screen.getByLabelText('Our attacks. Their half. Zone 5: 1'),
    ).toBeOnTheScreen();
  });

  test.each(['Rotations', 'Ratings'])(
    'passes only JSON to the chart views of the %s tab',
    async tab => {
      await openReports(
        playEvents(
          playAces(4),
          'timeout them',
          'serve-error',
          'opp 7/2 5 12 kill',
        ),
      );
      await pressTexts(tab);
      const options = (await screen.findAllByTestId('chart-view')).map(
        ({props}) => props.option,
      );
      expect(JSON.parse(JSON.stringify(options))).toEqual(options);
    },
  );
});

describe('rally list', () => {
  test('keeps to the selected set', async () => {
    await openReports(playTwoSets());
    await pressTexts('Set 1');
    await pressLabel('5 Lund, Aces: 2');
    expect(await screen.findByText('5 Lund · 2 rallies')).toBeOnTheScreen();
  });

  test('shows a rally’s video time', async () => {
    const environment = createSimulatedEnvironment('video');
    const recorder = startTestMatch({match: {videoEnabled: true}, environment});
    recorder.dispatch({type: 'startVideoClock'});
    environment.clock.setTime(environment.clock.getTime() + 42_000);
    await openReports(playEvents(recorder, 'ace'));
    await pressLabel('5 Lund, Aces: 1');
    expect(
      within(await screen.findByTestId('rally-list')).getByText(/0:42/),
    ).toBeOnTheScreen();
  });

  test('opens from a scoring run', async () => {
    await openReports(playEvents(playAces(4), 'serve-error'));
    await pressTexts('Rotations', '4–0 run');
    expect(await screen.findByText('4 rallies')).toBeOnTheScreen();
  });

  test('keeps to the opponent selected in a season report', async () => {
    const playTaggedKill = opponent =>
      tagLatestOpponent(
        playEvents(startTestMatch({match: {opponent}}), '5 opp opp-point'),
        11,
      );
    await openSeason(['Eastside', 'Northgate'].map(playTaggedKill));
    await pressTexts('Reports', 'Opponent');
    fireEvent.press(await screen.findByRole('radio', {name: 'Northgate'}));
    await pressLabel('#11, Kills: 1');
    expect(
      await screen.findByText('Opponent · #11 · 1 rally'),
    ).toBeOnTheScreen();
  });
});

describe('Share picture', () => {
  test('shares the captured tab', async () => {
    const {fileSender} = await openReports(playAces(1));
    await pressTexts('Rotations', 'Share picture');
    await waitFor(() =>
      expect(fileSender.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({fileName: 'Rallybook Rotations.png'}),
      ),
    );
  });

  test('names the cause of a failure', async () => {
    const {viewCapture} = await openReports(playAces(1));
    viewCapture.captureView.mockRejectedValue(new Error('Disk full'));
    await pressTexts('Share picture');
    expect(await screen.findByText(/not shared.*Disk full/)).toBeOnTheScreen();
  });
});

test('the title names the selected set, since the scores scroll away', async () => {
  await openReports(playTwoSets());
  await pressLabel(/^Set 2, /);
  expect(await screen.findByText('Set 2 reports')).toBeOnTheScreen();
});

test('a set that a correction left without a winner is flagged', async () => {
  const recorder = playTwoSets();
  const [{id: eventId}] = recorder.getState().log.sets[0].events;
  recorder.dispatch({type: 'deleteEvent', eventId});
  await openReports(recorder);
  expect(screen.getByText(/^Set 1 does not add up/)).toBeOnTheScreen();
});
