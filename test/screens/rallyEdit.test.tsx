import {fireEvent, screen} from '@testing-library/react-native';

import {
  getPlayerId,
  playEvents,
  playToScore,
  startTestMatch,
} from '../support/matches';
import {
  getButton,
  getRallyRow,
  getSetScore,
  openRally,
  openRallyLog,
  pressButtons,
  selectChoice,
} from '../support/rallyLog';

/** Opens the editor on the match's only rally and returns a reader of that rally as stored. */
async function editRally(notation, firstServer = 'them') {
  const loadState = await openRallyLog(
    playEvents(startTestMatch({setup: {firstServer}}), notation),
  );
  await openRally(1);
  return async () => (await loadState()).log.sets[0].events[0];
}

describe('touches', () => {
  test('a changed player is described before saving', async () => {
    await editRally('opp 3 5 12 kill');
    await pressButtons('12 Ortiz attack');
    selectChoice('Player', '9 Kim');
    await pressButtons('Done');
    expect(screen.getByText('Kill by 9 Kim, assist 5 Lund')).toBeOnTheScreen();
  });

  test('a kind is overridden', async () => {
    await editRally('opp 3 5 error');
    await pressButtons('5 Lund set');
    selectChoice('Kind of touch', 'attack');
    await pressButtons('Done', 'Save');
    expect(getRallyRow(1)).toHaveTextContent(/Attack error by 5 Lund/);
  });

  test('an override goes back to automatic', async () => {
    const loadRally = await editRally('opp 3 5=attack error');
    await pressButtons('5 Lund attack');
    selectChoice('Kind of touch', 'Automatic');
    await pressButtons('Done', 'Save');
    expect((await loadRally()).touches[2].override).toBeNull();
  });

  test('the dialog stays on its touch when an override implies another touch', async () => {
    await editRally('opp 3 5 12 kill');
    await pressButtons('12 Ortiz attack');
    selectChoice('Kind of touch', 'block');
    expect(
      screen.getByRole('heading', {name: '12 Ortiz block'}),
    ).toBeOnTheScreen();
  });

  test('the dialog stays on an implied touch that follows another', async () => {
    await editRally('kill', 'us');
    await pressButtons('Unknown attack');
    selectChoice('Player', '12 Ortiz');
    expect(
      screen.getByRole('heading', {name: '12 Ortiz attack'}),
    ).toBeOnTheScreen();
  });

  test('a kill with no taps is given its hitter', async () => {
    await editRally('kill');
    await pressButtons('Unknown attack');
    selectChoice('Player', '12 Ortiz');
    await pressButtons('Done', 'Save');
    expect(getRallyRow(1)).toHaveTextContent(/Kill by 12 Ortiz/);
  });

  test('an untapped opponent serve takes a number', async () => {
    await editRally('ace');
    await pressButtons('Opponent serve');
    fireEvent.changeText(screen.getByLabelText('Their player’s number'), '11');
    await pressButtons('Done', 'Save');
    expect(getRallyRow(1)).toHaveTextContent(/Opp 11 serve/);
  });

  test('several touches are inserted in order', async () => {
    await editRally('opp 3 5 12 kill');
    await pressButtons('Insert before 12 Ortiz attack');
    await pressButtons('9 Kim', 'Their block', 'Unknown', '5 Lund');
    await pressButtons('Done', 'Save');
    expect(getRallyRow(1)).toHaveTextContent(
      /5 set › 9 attack › Opp block › \? pass › 5 set › 12 attack$/,
    );
  });

  test('Take back removes only touches that were just added', async () => {
    await editRally('opp 3 5 kill');
    await pressButtons('Add touches', '9 Kim', 'Take back');
    expect(
      screen.getByText('Opp serve › 3 pass › 5 attack › …'),
    ).toBeOnTheScreen();
    expect(getButton('Take back')).toBeDisabled();
  });

  test('a removed touch moves the assist', async () => {
    await editRally('opp 3 5 12 kill');
    await pressButtons('Remove 5 Lund set', 'Save');
    expect(getRallyRow(1)).toHaveTextContent(/assist 3 Brandt/);
  });

  test('the rally in progress stays open after an edit', async () => {
    const loadRally = await editRally('opp 3');
    await pressButtons('Add touches', '5 Lund', 'Done', 'Save');
    expect(await loadRally()).toMatchObject({
      outcome: null,
      touches: [{}, {}, {playerId: getPlayerId(5)}],
    });
  });
});

describe('the outcome', () => {
  test('is disabled where the touches rule it out', async () => {
    await editRally('opp 3 5 12 kill');
    expect(screen.getByLabelText('Ace')).toBeDisabled();
  });

  test('blocks Save once new touches rule it out', async () => {
    await editRally('opp serve-error');
    await pressButtons('Add touches', '3 Brandt', 'Done');
    expect(screen.getByText(/does not fit the touches/)).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('Replay takes the point away', async () => {
    await editRally('opp 3 5 12 kill');
    fireEvent.press(screen.getByRole('radio', {name: 'Replay, no point'}));
    await pressButtons('Save');
    expect(getSetScore()).toBe('0–0');
  });

  test('is required for a new rally', async () => {
    await openRallyLog(startTestMatch());
    await pressButtons('Insert', 'Insert here, at 0–0', 'Rally');
    await pressButtons('Add touches', '5 Lund', 'Done');
    expect(screen.getByText('Choose how the rally ended.')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('that changes the result of the set asks first', async () => {
    await openRallyLog(playToScore(startTestMatch(), 25, 23));
    await openRally(48);
    await pressButtons('Opponent Point', 'Save');
    expect(screen.getByLabelText('Save this rally?')).toHaveTextContent(
      /from 25–23 to 24–24\.The set is left with no winner\..*sets 1–0.*sets 0–0/,
    );
  });
});

describe('serve and recording mode', () => {
  test('the serving team and rotation are stored', async () => {
    const loadRally = await editRally('kill');
    selectChoice('Serving', 'Falcons');
    selectChoice('Rotation', '3');
    await pressButtons('Save', 'Save');
    expect(await loadRally()).toMatchObject({servingTeam: 'us', rotation: 3});
  });

  test.each([
    ['a tapped server stays', '5 error', 'Serve error by 5 Lund'],
    ['an implied server follows', 'error', 'Serve error by 12 Ortiz'],
  ])('in another rotation, %s', async (_title, notation, description) => {
    await editRally(notation, 'us');
    selectChoice('Rotation', '2');
    expect(screen.getByText(description)).toBeOnTheScreen();
  });

  test('Ending only reads a lone tap as the attack', async () => {
    await editRally('12 error');
    fireEvent.press(screen.getByRole('switch', {name: 'Ending only'}));
    await pressButtons('Save');
    expect(getRallyRow(1)).toHaveTextContent(/Attack error by 12 Ortiz/);
  });
});

describe('leaving', () => {
  test('without changes asks nothing', async () => {
    await editRally('kill');
    await pressButtons('Error', 'Kill', 'Back');
    expect(getSetScore()).toBe('1–0');
  });

  test('with changes discards them only when confirmed', async () => {
    const loadRally = await editRally('kill');
    await pressButtons('Error', 'Back', 'Discard');
    expect((await loadRally()).outcome).toBe('kill');
  });

  test('a canceled deletion keeps the rally', async () => {
    const loadRally = await editRally('kill');
    await pressButtons('Delete rally', 'Cancel');
    expect((await loadRally()).outcome).toBe('kill');
  });
});
