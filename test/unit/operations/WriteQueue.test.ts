import {WriteQueue} from 'operations/WriteQueue';

const WRITE_ERROR = new Error('disk full');

let queue;
let written;
let isFailing;

beforeEach(() => {
  queue = new WriteQueue();
  written = [];
  isFailing = false;
});

function enqueueWrite(name, delayMs = 0) {
  queue.enqueue(async () => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    if (isFailing) {
      throw WRITE_ERROR;
    }
    written.push(name);
  });
}

test('does not start a write synchronously', () => {
  const write = jest.fn(async () => {});

  queue.enqueue(write);

  expect(write).not.toHaveBeenCalled();
});

test('a fast write does not overtake a slow one', async () => {
  enqueueWrite('slow', 20);
  enqueueWrite('fast');

  await queue.flush();

  expect(written).toEqual(['slow', 'fast']);
});

describe('after a failed write', () => {
  beforeEach(async () => {
    isFailing = true;
    enqueueWrite('first');
    enqueueWrite('second');
    await queue.flush();
  });

  test('publishes the error and the unsaved count', () => {
    expect(queue.getState()).toEqual({error: WRITE_ERROR, unsavedCount: 2});
  });

  test('flushOrThrow rejects', async () => {
    await expect(queue.flushOrThrow()).rejects.toBe(WRITE_ERROR);
  });

  test('concurrent retries run each write once', async () => {
    isFailing = false;

    await Promise.all([queue.flush(), queue.flush()]);

    expect(written).toEqual(['first', 'second']);
  });

  test('a successful retry clears the failure', async () => {
    isFailing = false;

    await queue.flush();

    expect(queue.getState()).toBeNull();
  });

  test('the next write retries the earlier ones first', async () => {
    isFailing = false;

    enqueueWrite('third');
    await new Promise(resolve => queue.subscribe(resolve));

    expect(written).toEqual(['first', 'second', 'third']);
  });
});
