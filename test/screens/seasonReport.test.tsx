import {act, fireEvent, screen, within} from '@testing-library/react-native';

import {storeMatchState} from 'operations/matches';

import {playEvents, startTestMatch} from '../support/matches';
import {createSeededRuntime} from '../support/memoryRepository';
import {renderApp} from '../support/renderApp';
import {listAttackRallies, playFinalMatch} from '../support/seasonMatches';

const findText = text => screen.findByText(text);

async function pressText(...texts) {
  for (const text of texts) {
    fireEvent.press(await findText(text));
  }
}

async function createRepository(...recorders) {
  const {repository} = await createSeededRuntime({recorders});
  // The app then starts on Home even when a match is live.
  return {...repository, findLiveMatch: async () => null};
}

async function openSeasonReport(repository) {
  renderApp(repository);
  await pressText('Fall', 'Reports');
}

async function openPlayerPage(playerName, ...recorders) {
  await openSeasonReport(await createRepository(...recorders));
  await pressText('Players');
  fireEvent.press(
    within(screen.getByLabelText('Player pages')).getByText(playerName),
  );
}

describe('the season report', () => {
  test('does not count a live match', async () => {
    await openSeasonReport(
      await createRepository(playEvents(startTestMatch(), 'ace')),
    );
    expect(await findText('No final matches yet')).toBeOnTheScreen();
  });

  test('names an unreadable match and counts the others', async () => {
    const repository = await createRepository(
      playFinalMatch({opponent: 'Northgate', date: '2026-09-01'}),
      playFinalMatch({date: '2026-09-08'}),
    );
    jest
      .spyOn(repository, 'loadMatchLog')
      .mockRejectedValueOnce(new SyntaxError('Unexpected token'));
    await openSeasonReport(repository);
    expect(
      await findText(
        'Left out of these numbers: Northgate (Tue, Sep 1, 2026).',
      ),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 won, 0 lost · Sets 2–0')).toBeOnTheScreen();
  });

  test('refuses an end date before the start date', async () => {
    await openSeasonReport(
      await createRepository(playFinalMatch({date: '2026-09-08'})),
    );
    await pressText('Filter');
    fireEvent.changeText(screen.getByLabelText('To'), '2026-09-01');
    expect(screen.getByText('Pick a date on or after From.')).toBeOnTheScreen();
    expect(screen.getByText('No match fits')).toBeDisabled();
  });

  test('shows a changed match on return', async () => {
    const recorder = playFinalMatch();
    const runtime = await createSeededRuntime({recorders: [recorder]});
    await openSeasonReport(runtime.repository);
    await pressText('Kills leader');
    await findText('Trend by match');
    recorder.dispatch({type: 'updateMatch', changes: {scrimmage: true}});
    await act(() => storeMatchState(runtime, recorder.getState()));
    fireEvent.press(screen.getByLabelText('Back'));
    expect(
      await findText('Final matches only · 1 is a scrimmage'),
    ).toBeOnTheScreen();
  });

  test('Export receives the filtered matches', async () => {
    await openSeasonReport(
      await createRepository(
        playFinalMatch({scrimmage: true}),
        playFinalMatch(),
        playFinalMatch(),
      ),
    );
    await pressText('Filter', 'No scrimmages', 'Show 2 matches', 'Export');
    await screen.findAllByText(/PDF/);
    expect(screen.getByText(/2 final matches/)).toBeOnTheScreen();
  });

  test('Cancel leaves the report unfiltered', async () => {
    await openSeasonReport(
      await createRepository(
        playFinalMatch({scrimmage: true}),
        playFinalMatch(),
      ),
    );
    await pressText('Filter', 'Only scrimmages', 'Cancel');
    expect(screen.getByText('2 won, 0 lost · Sets 4–0')).toBeOnTheScreen();
  });
});

describe('the player page', () => {
  test('explains itself for a player who has not played', async () => {
    await openPlayerPage('14 Quinn', playFinalMatch());
    expect(
      await findText(
        'This page fills in once Dara Quinn has played in a final match.',
      ),
    ).toBeOnTheScreen();
  });

  test('passes the trend to the chart view as JSON', async () => {
    await openPlayerPage(
      '12 Ortiz',
      playFinalMatch({
        rallies: listAttackRallies(12, 3, 4),
        date: '2026-09-01',
      }),
      playFinalMatch({
        rallies: listAttackRallies(12, 1, 4),
        date: '2026-09-08',
      }),
    );
    const {option} = (await screen.findByTestId('chart-view')).props;
    expect(JSON.parse(JSON.stringify(option))).toStrictEqual(option);
    expect(option.series).toMatchObject([
      {type: 'bar', data: [{value: 3}, {value: 1}]},
      {type: 'line', data: [3, 2]},
    ]);
  });

  test('shows a long season 30 matches at a time', async () => {
    await openPlayerPage(
      '12 Ortiz',
      playFinalMatch({opponent: 'Northgate', date: '2026-08-25'}),
      ...Array.from({length: 30}, () => playFinalMatch()),
    );
    await findText('The latest 30 of 31 matches');
    expect(screen.queryByText('Aug 25 Northgate')).toBeNull();
    await pressText('Show earlier matches');
    expect(screen.getByText('Aug 25 Northgate')).toBeOnTheScreen();
  });
});
