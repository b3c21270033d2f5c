import {createSimulatedEnvironment} from '../../../dev/simulatedEnvironment';
import {playEvents, startNextSet, startTestMatch} from '../../support/matches';

let environment;
let recorder;

function playAces(count) {
  for (let index = 0; index < count; index += 1) {
    environment.clock.advanceTime(30_000);
    playEvents(recorder, 'ace');
  }
}

const listRallies = () =>
  recorder
    .getState()
    .log.sets.flatMap(({events}) =>
      events.filter(({type}) => type === 'rally'),
    );
const listVideoSeconds = () =>
  listRallies().map(({videoSeconds}) => videoSeconds);
const alignVideo = (rallyIndex, videoSeconds, scope) =>
  recorder.dispatch({
    type: 'alignVideo',
    rallyId: listRallies()[rallyIndex].id,
    videoSeconds,
    scope,
  });

beforeEach(() => {
  environment = createSimulatedEnvironment();
  recorder = startTestMatch({environment});
  playAces(2);
  recorder.dispatch({type: 'endSet', winner: 'us'});
  startNextSet(recorder);
  playAces(2);
});

test('one rally times a match whose clock never ran', () => {
  alignVideo(1, 100, 'match');
  expect(listVideoSeconds()).toEqual([70, 100, 130, 160]);
});

test('a set is lined up without moving the others', () => {
  alignVideo(0, 10, 'match');
  alignVideo(2, 50, 'set');
  expect(listVideoSeconds()).toEqual([10, 40, 50, 80]);
});

test('a rally before the start of the video has no time code', () => {
  alignVideo(1, 0, 'match');
  expect(listVideoSeconds()).toEqual([null, 0, 30, 60]);
});

test('a rally recorded afterwards stays in line', () => {
  alignVideo(3, 500, 'set');
  playAces(1);
  expect(listVideoSeconds().at(-1)).toBe(530);
});
