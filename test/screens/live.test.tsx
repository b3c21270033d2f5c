import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {launchLive, openSceneFromLive} from '../support/launchLive';
import {pressButtons} from '../support/matchForms';
import {
  playEvents,
  playToScore,
  startNextSet,
  startTestMatch,
  TEST_SETUP,
} from '../support/matches';
import {playSets} from '../support/playSets';

function pressPads(...labels) {
  labels.forEach(label => fireEvent.press(screen.getByLabelText(label)));
}

function tapLandingCourt(point) {
  act(() =>
    fireGestureHandler(
      getByGestureTestId('landing-tap'),
      [State.BEGAN, State.ACTIVE, State.END].map(state => ({
        state,
        ...point,
      })),
    ),
  );
}

/** The native event of a finger that is already down, which `pointerEvents` does not stop. */
const releasePad = pad => fireEvent(pad, 'buttonPress', {nativeEvent: {}});

const getStatus = () => screen.getByTestId('live-status').props.children;

const getScore = () =>
  ['us', 'them'].map(
    team => screen.getByTestId(`score-${team}`).props.children,
  );

test('a tap is shown while its write is still pending', async () => {
  await launchLive(startTestMatch(), {saveRally: () => new Promise(() => {})});
  pressPads('5 Lund', 'Ace');
  expect(screen.getByText('Ace by 5 Lund')).toBeOnTheScreen();
});

test('three touches on a frozen clock are all stored', async () => {
  const {loadEvents} = await launchLive();
  pressPads('5 Lund', 'Opponent', '3 Brandt');
  await waitFor(async () =>
    expect((await loadEvents())[0].touches).toHaveLength(3),
  );
});

test('each touch and outcome is confirmed by a haptic', async () => {
  const {services} = await launchLive();
  pressPads('5 Lund', 'Opponent', 'Ace');
  expect(services.haptics.confirmTap).toHaveBeenCalledTimes(2);
  expect(services.haptics.confirmOutcome).toHaveBeenCalledTimes(1);
});

test('the screen stays awake until Live is left', async () => {
  const {services} = await launchLive();
  expect(services.wakeLock.acquire).toHaveBeenCalledTimes(1);
  expect(services.wakeLock.release).not.toHaveBeenCalled();
  pressPads('Back');
  await waitFor(() =>
    expect(services.wakeLock.release).toHaveBeenCalledTimes(1),
  );
});

test('the outcomes are visibly disabled straight after a rally', async () => {
  await launchLive();
  pressPads('Ace');
  expect(screen.getByLabelText('Kill')).toBeDisabled();
});

test.each(['5 Lund', 'Opponent', 'Ace'])(
  'the pad %s records nothing when released under a dialog',
  async label => {
    await launchLive();
    const expectedStatus = getStatus();
    const pad = screen.getByLabelText(label);
    await pressButtons('More');
    releasePad(pad);
    await pressButtons('Close');
    expect(getStatus()).toBe(expectedStatus);
  },
);

test('a pad records nothing when released under another scene', async () => {
  await launchLive();
  const pad = screen.getByLabelText('Ace');
  await openSceneFromLive(['Sub'], 'Who goes out?');
  releasePad(pad);
  await pressButtons('Back');
  expect(getScore()).toEqual([0, 0]);
});

test('the landing court marks nothing when released under a dialog', async () => {
  await launchLive(playEvents(startTestMatch(), 'ace'));
  await pressButtons('More');
  tapLandingCourt({x: 0.5, y: 0.5});
  await pressButtons('Close');
  expect(screen.queryByTestId('landing-marker')).toBeNull();
});

test('Sent free is disabled after a replay', async () => {
  await launchLive(playEvents(startTestMatch(), '5 opp 3 5 12'));
  await pressButtons('More', 'Replay');
  expect(screen.getByLabelText('Sent free')).toBeDisabled();
});

test('Sent free is disabled once our last touch has left the trail', async () => {
  await launchLive(playEvents(startTestMatch(), '5 opp 3 5 12'));
  pressPads('Their block', 'Free ball');
  expect(screen.getByLabelText('Sent free')).toBeEnabled();
  pressPads('Opponent');
  expect(screen.queryByLabelText('12 attack')).toBeNull();
  expect(screen.getByLabelText('Sent free')).toBeDisabled();
});

test('a point without a rally closes the rating of the rally before it', async () => {
  await launchLive(playEvents(startTestMatch(), '5 opp opp-point'));
  await pressButtons('More', 'Point us');
  expect(screen.getByLabelText('Pass rating 0')).toBeDisabled();
});

test('a stray tap is removed from the last rally', async () => {
  await launchLive(playEvents(startTestMatch(), '5 opp 3 5 12 12 kill'));
  await pressButtons('12 block', 'Remove touch');
  expect(screen.getByText('Kill by 12 Ortiz, assist 5 Lund')).toBeOnTheScreen();
});

test('removing the only tap of an open rally removes the rally', async () => {
  const {loadEvents} = await launchLive(playEvents(startTestMatch(), '5'));
  await pressButtons('5 serve', 'Remove touch');
  await waitFor(async () => expect(await loadEvents()).toEqual([]));
});

test('a reception error asks for no rating', async () => {
  await launchLive(startTestMatch({setup: {firstServer: 'them'}}));
  pressPads('7 Novak', 'Error');
  expect(
    screen.getByText('Their ace, reception error by 7 Novak'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Pass rating 0')).toBeDisabled();
});

test('a spot at the far left of their half is stored in their zone 1', async () => {
  const {loadEvents} = await launchLive();
  pressPads('Ace');
  fireEvent(screen.getByTestId('landing-court'), 'layout', {
    nativeEvent: {layout: {width: 100, height: 100}},
  });
  tapLandingCourt({x: 13, y: 13});
  await waitFor(async () =>
    expect((await loadEvents())[0].touches[0]).toMatchObject({x: 1, y: 1}),
  );
});

test('Undo at 0–0 of the first set changes nothing', async () => {
  await launchLive();
  pressPads('Undo');
  expect(screen.getByText('There is nothing to undo.')).toBeOnTheScreen();
  expect(screen.getByLabelText('5 Lund')).toBeOnTheScreen();
});

test('after a relaunch a substitution, a timeout and two touches are undone one by one', async () => {
  const {loadEvents} = await launchLive(
    playEvents(startTestMatch(), 'sub 15 2', 'timeout us', '5 opp'),
  );
  expect(screen.getByLabelText('Opp attack')).toBeOnTheScreen();
  pressPads('Undo', 'Undo', 'Undo');
  expect(screen.getByLabelText('2 Raman')).toBeOnTheScreen();
  pressPads('Undo');
  expect(screen.getByLabelText('15 Adeyemi')).toBeOnTheScreen();
  await waitFor(async () => expect(await loadEvents()).toEqual([]));
});

test('a set with an unknown score is not shown at its starting score', async () => {
  const scoring = {target: 25, cap: null, startingScore: 4};
  const recorder = startTestMatch({
    match: {
      format: {fixedSetCount: null, regularSet: scoring, decidingSet: scoring},
    },
  });
  playToScore(recorder, 25, 4).dispatch({
    type: 'skipSet',
    setup: TEST_SETUP,
    winner: 'them',
    score: null,
  });
  await launchLive(recorder);
  expect(screen.getByText('25–4, Lost')).toBeOnTheScreen();
});

test('the side change of the deciding set is announced', async () => {
  const recorder = startNextSet(playSets(startTestMatch(), 'us', 'them'));
  await launchLive(playToScore(recorder, 7, 6));
  pressPads('Kill');
  expect(screen.getByText('Sides change · Kill by Team')).toBeOnTheScreen();
});

test('the rating strip says when Endings only has turned it off', async () => {
  await launchLive(startTestMatch({match: {endingsOnly: true}}));
  expect(screen.getByText('Endings only')).toBeOnTheScreen();
});

test('Undo crosses the end of a set', async () => {
  await launchLive(startNextSet(playToScore(startTestMatch(), 25, 20)));
  pressPads('Undo', 'Undo');
  expect(getScore()).toEqual([24, 20]);
});

test('the video clock shows the time since its start, however few ticks ran', async () => {
  const {services} = await launchLive(
    startTestMatch({match: {videoEnabled: true}}),
  );
  fireEvent.press(screen.getByText('Start video clock'));
  services.clock.advanceTime(3_725_000);
  await waitFor(
    () =>
      expect(screen.getByTestId('video-clock')).toHaveTextContent('1:02:05'),
    {timeout: 5000},
  );
});
