import {fireEvent, screen} from '@testing-library/react-native';

import {createMatchState} from 'operations/matches';
import {MatchRecorder} from 'operations/MatchRecorder';

import {createSimulatedEnvironment} from '../../dev/simulatedEnvironment';
import {
  getPlayerId,
  playEvents,
  playToScore,
  startNextSet,
  startTestMatch,
  TEST_SEASON,
  TEST_SETUP,
} from '../support/matches';
import {
  getButton,
  getRallyRow,
  getSetScore,
  openRallyLog,
  pressButtons,
  selectChoice,
} from '../support/rallyLog';

const listRallyNumbers = () =>
  screen
    .getAllByText(/^Rally \d+ ·/)
    .map(text => Number(/\d+/.exec(text.props.children)));

function recordAction(action) {
  const recorder = playEvents(startTestMatch(), 'ace');
  expect(recorder.dispatch(action)).toBeNull();
  return recorder;
}

function startInSecondSet(score) {
  const environment = createSimulatedEnvironment('skipped');
  const recorder = new MatchRecorder(
    createMatchState(TEST_SEASON, {opponent: 'Eastside'}, environment),
    environment,
  );
  recorder.dispatch(
    {type: 'skipSet', setup: TEST_SETUP, winner: 'us', score},
    {type: 'startSet', setup: TEST_SETUP},
  );
  return recorder;
}

describe('the list', () => {
  test('an empty set says what will appear', async () => {
    await openRallyLog(startTestMatch());
    expect(screen.getByText('No rallies in this set yet')).toBeOnTheScreen();
  });

  test('a row has the score, serve, rotation, description and touches', async () => {
    await openRallyLog(
      playEvents(startTestMatch(), 'serve-error', 'opp 3/2 5 12 kill'),
    );
    expect(getRallyRow(2)).toHaveTextContent(
      [
        '1–1Us',
        'Rally 2 · They served · Rot 1',
        'Kill by 12 Ortiz, assist 5 Lund',
        'Opp serve › 3 pass 2 › 5 set › 12 attack',
      ].join(''),
    );
  });

  test('a row has its video time', async () => {
    const environment = createSimulatedEnvironment('video');
    const recorder = startTestMatch({environment});
    recorder.dispatch({type: 'startVideoClock'});
    environment.clock.setTime(environment.clock.getTime() + 42000);
    await openRallyLog(playEvents(recorder, 'ace'));
    expect(getRallyRow(1)).toHaveTextContent(/#5 served · Rot 1 · 0:42/);
  });

  test('a 41–39 set renders only its newest rallies', async () => {
    await openRallyLog(playToScore(startTestMatch(), 41, 39));
    expect(listRallyNumbers()).toEqual([
      80, 79, 78, 77, 76, 75, 74, 73, 72, 71,
    ]);
  });

  test('the order can be reversed', async () => {
    await openRallyLog(playToScore(startTestMatch(), 2, 1));
    await pressButtons('Newest first');
    expect(listRallyNumbers()).toEqual([1, 2, 3]);
  });

  test('it opens on the current set and shows an earlier one by its tab', async () => {
    const recorder = startNextSet(playToScore(startTestMatch(), 25, 3));
    await openRallyLog(playToScore(recorder, 1, 0));
    expect(getSetScore()).toBe('1–0');
    fireEvent.press(screen.getByRole('tab', {name: 'Set 1'}));
    expect(getSetScore()).toBe('25–3');
  });
});

describe('an entry other than a rally', () => {
  test.each([
    [
      '2 Raman in for 15 Adeyemi',
      {
        type: 'substitutePlayer',
        outId: getPlayerId(15),
        inId: getPlayerId(2),
        injury: false,
      },
    ],
    ['Called by Eastside', {type: 'recordTimeout', team: 'them'}],
    [
      '3 Brandt in for 21 Reyes',
      {
        type: 'changeLibero',
        liberoId: getPlayerId(3),
        replacedId: getPlayerId(21),
      },
    ],
    [
      'Changed to their serve in rotation 4',
      {type: 'fixRotation', rotation: 4, servingTeam: 'them'},
    ],
    [
      'Penalty point to Falcons',
      {type: 'awardPoint', pointTo: 'us', cause: 'penalty'},
    ],
    [
      'Score set to 4–2',
      {
        type: 'adjustScore',
        usScore: 4,
        themScore: 2,
        servingTeam: 'us',
        rotation: 2,
      },
    ],
    ['Set given to Eastside', {type: 'endSet', winner: 'them'}],
  ])('"%s" can be deleted', async (description, action) => {
    const loadState = await openRallyLog(recordAction(action));
    await pressButtons(description, 'Delete');
    // An entry with fields has its own Delete button before the confirmation.
    if (action.type !== 'changeLibero') {
      await pressButtons('Delete');
    }
    const [set] = (await loadState()).log.sets;
    expect(set.events.map(({type}) => type)).toEqual(['rally']);
  });

  test('the wrong player in a substitution is corrected', async () => {
    await openRallyLog(playEvents(startTestMatch(), 'sub 15 2'));
    await pressButtons('2 Raman in for 15 Adeyemi');
    selectChoice('Coming in', '8 Whitfield');
    await pressButtons('Save');
    expect(getButton('8 Whitfield in for 15 Adeyemi')).toBeOnTheScreen();
  });

  test('a timeout is moved to the other team', async () => {
    const loadState = await openRallyLog(
      playEvents(startTestMatch(), 'timeout us'),
    );
    await pressButtons('Called by Falcons');
    selectChoice('Called by', 'Eastside');
    await pressButtons('Save');
    const [set] = (await loadState()).sets;
    expect(set.current.timeoutCounts).toEqual({us: 0, them: 1});
  });

  test('a bare point moved to the other team previews the score', async () => {
    await openRallyLog(
      recordAction({type: 'awardPoint', pointTo: 'us', cause: 'unrecorded'}),
    );
    await pressButtons('Point to Falcons, rally not recorded');
    selectChoice('Point to', 'Eastside');
    expect(screen.getByText('Set 1 goes from 2–0 to 1–1.')).toBeOnTheScreen();
  });

  test('a missed substitution is inserted at the chosen score', async () => {
    const loadState = await openRallyLog(
      playEvents(startTestMatch(), 'ace', 'ace'),
    );
    await pressButtons('Insert', 'Insert here, at 1–0', 'Substitution');
    selectChoice('Going out', '15 Adeyemi');
    selectChoice('Coming in', '2 Raman');
    await pressButtons('Save');
    const [set] = (await loadState()).log.sets;
    expect(set.events[1]).toMatchObject({
      outId: getPlayerId(15),
      inId: getPlayerId(2),
    });
  });

  test('a substitution cannot be saved without an incoming player', async () => {
    await openRallyLog(startTestMatch());
    await pressButtons('Insert', 'Insert here, at 0–0', 'Substitution');
    selectChoice('Going out', '15 Adeyemi');
    expect(getButton('Save')).toBeDisabled();
  });

  test('a missed timeout is inserted at the chosen score', async () => {
    await openRallyLog(playEvents(startTestMatch(), 'ace', 'ace'));
    await pressButtons('Insert', 'Insert here, at 1–0', 'Timeout', 'Save');
    expect(getButton('Timeout at 1–0')).toBeOnTheScreen();
  });
});

describe('an unrecorded set', () => {
  async function openResult(score) {
    const loadState = await openRallyLog(startInSecondSet(score));
    fireEvent.press(screen.getByRole('tab', {name: 'Set 1'}));
    await pressButtons('Set given to Falcons');
    return loadState;
  }

  test('changing its winner swaps its score', async () => {
    const loadState = await openResult({us: 25, them: 19});
    selectChoice('Set won by', 'Eastside');
    await pressButtons('Save');
    expect((await loadState()).sets[0]).toMatchObject({
      winner: 'them',
      current: {usScore: 19, themScore: 25},
      log: {recorded: false},
    });
  });

  test('its score can be added later', async () => {
    await openResult(null);
    fireEvent.press(screen.getByRole('switch', {name: 'I know the score'}));
    await pressButtons('Increase Eastside', 'Save');
    expect(getSetScore()).toBe('25–21');
  });

  test('a winner without the higher score is refused', async () => {
    await openResult({us: 25, them: 24});
    await pressButtons('Increase Eastside');
    expect(
      screen.getByText('The winner needs the higher score.'),
    ).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });
});

describe('Undo correction', () => {
  test('restores a deleted entry', async () => {
    const recorder = playEvents(startTestMatch(), 'timeout us', 'ace');
    const loadState = await openRallyLog(recorder);
    await pressButtons(
      'Called by Falcons',
      'Delete',
      'Delete',
      'Undo correction',
    );
    expect((await loadState()).log).toEqual(recorder.getState().log);
  });

  test('stops before what was recorded on Live', async () => {
    await openRallyLog(playEvents(startTestMatch(), 'timeout us', 'ace'));
    await pressButtons(
      'Called by Falcons',
      'Delete',
      'Delete',
      'Undo correction',
    );
    expect(getButton('Undo correction')).toBeDisabled();
  });
});

describe('a set that was started by mistake', () => {
  async function deleteSecondSet() {
    const loadState = await openRallyLog(
      playEvents(
        startNextSet(playToScore(startTestMatch(), 25, 0)),
        'opp 3 5 12 kill',
      ),
    );
    await pressButtons('Delete set', 'Delete');
    return loadState;
  }

  test('is deleted with its rallies', async () => {
    const loadState = await deleteSecondSet();

    expect((await loadState()).sets).toHaveLength(1);
  });

  test('is stored again by Undo correction', async () => {
    const loadState = await deleteSecondSet();

    await pressButtons('Undo correction');

    expect((await loadState()).log.sets[1].events[0].touches).toHaveLength(4);
  });
});
