import {act, fireEvent, screen} from '@testing-library/react-native';

import {playEvents, startTestMatch} from '../support/matches';
import {createSeededRuntime} from '../support/memoryRepository';
import {renderApp} from '../support/renderApp';

async function pressButtons(...names) {
  for (const name of names) {
    const button = await screen.findByRole('button', {name});
    await act(async () => fireEvent.press(button));
  }
}

/** Returns a function that lists the teams of the stored timeouts. */
async function openTimeoutCard(...events) {
  const recorder = playEvents(startTestMatch(), ...events);
  const {repository} = await createSeededRuntime({recorders: [recorder]});
  renderApp(repository);
  await pressButtons('Timeout');
  await screen.findByTestId('fact-card');
  return async () => {
    const log = await repository.loadMatchLog(recorder.getState().log.match.id);
    return log.sets[0].events
      .filter(({type}) => type === 'timeout')
      .map(({team}) => team);
  };
}

test('opening the card records nothing', async () => {
  const listTimeouts = await openTimeoutCard();
  expect(await listTimeouts()).toEqual([]);
});

test('charging a timeout stores it and keeps the card open', async () => {
  const listTimeouts = await openTimeoutCard();
  await pressButtons('Their timeout');
  expect(await listTimeouts()).toEqual(['them']);
  expect(screen.getByText('Charged to them')).toBeOnTheScreen();
  expect(screen.getByLabelText('Their timeouts left: 1')).toBeOnTheScreen();
});

test('two taps before the next render charge one timeout', async () => {
  const listTimeouts = await openTimeoutCard();
  const button = screen.getByRole('button', {name: 'Our timeout'});
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(await listTimeouts()).toEqual(['us']);
});

test('a timeout charged to the wrong team can be undone on the card', async () => {
  const listTimeouts = await openTimeoutCard();
  await pressButtons('Our timeout', 'Undo timeout', 'Their timeout');
  expect(await listTimeouts()).toEqual(['them']);
});

test('a third timeout is recorded only after confirmation', async () => {
  const listTimeouts = await openTimeoutCard('timeout us', 'timeout us', 'ace');
  await pressButtons('Our timeout');
  expect(screen.getByText('We have no timeouts left')).toBeOnTheScreen();
  expect(await listTimeouts()).toHaveLength(2);
  await pressButtons('Record timeout');
  expect(await listTimeouts()).toHaveLength(3);
});

test('a second timeout at the same score asks first', async () => {
  const listTimeouts = await openTimeoutCard('timeout us');
  await pressButtons('Our timeout');
  expect(
    screen.getByText('We already took a timeout at this score'),
  ).toBeOnTheScreen();
  expect(await listTimeouts()).toEqual(['us']);
});

test('Just looking leaves without a question or a timeout', async () => {
  const listTimeouts = await openTimeoutCard();
  await pressButtons('Just looking');
  expect(screen.queryByTestId('fact-card')).toBeNull();
  expect(screen.getByTestId('score-us')).toBeOnTheScreen();
  expect(await listTimeouts()).toEqual([]);
});

test('Back without a charge asks who called the timeout, then charges it and leaves', async () => {
  const listTimeouts = await openTimeoutCard();
  await pressButtons('Back');
  expect(screen.getByText('Who called this timeout?')).toBeOnTheScreen();
  await pressButtons('Our timeout');
  expect(await listTimeouts()).toEqual(['us']);
  expect(screen.getByTestId('score-us')).toBeOnTheScreen();
});

test('Back asks nothing when the card is reopened during a charged timeout', async () => {
  await openTimeoutCard('ace', 'timeout them');
  await pressButtons('Back');
  expect(screen.getByTestId('score-us')).toBeOnTheScreen();
});

test('the card counts the substitutions left', async () => {
  await openTimeoutCard('sub 15 2');
  expect(screen.getByLabelText('Subs left: 14')).toBeOnTheScreen();
});
