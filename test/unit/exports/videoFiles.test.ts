import {WebVTTParser} from 'webvtt-parser';

import {writeHudl} from 'exports/video/hudl';
import {writeSportscode} from 'exports/video/sportscode';
import {writeWebVtt} from 'exports/video/webVtt';

import {
  buildSimulatedReport,
  buildSpecialNamesReport,
  getElementText,
  listElements,
  parseXml,
  startTimedMatch,
  sumValues,
} from '../../support/exports';
import {
  buildTestReport,
  playEvents,
  startTestMatch,
} from '../../support/matches';

const report = buildSimulatedReport();
const {total} = report.boxScore;

function readMoments(source) {
  return listElements(parseXml(writeHudl(source)), 'moment').map(moment => ({
    timeMs: Number(getElementText(moment, 'startTimeMs')),
    ...Object.fromEntries(
      listElements(moment, 'tag').map(tag => [
        getElementText(tag, 'key'),
        getElementText(tag, 'value'),
      ]),
    ),
  }));
}

function sumOurPoints(recorder) {
  const ourPoints = readMoments(buildTestReport(recorder)).filter(
    ({type, team}) => type === 'scoreAdjustment' && team === '1',
  );
  return sumValues(ourPoints.map(({amount}) => amount));
}

function readCues(source) {
  const {cues, errors} = new WebVTTParser().parse(
    writeWebVtt(source),
    'metadata',
  );
  expect(errors).toEqual([]);
  return cues;
}

const readInstances = source =>
  listElements(parseXml(writeSportscode(source)), 'instance');

describe.each([
  [
    'Hudl',
    source =>
      readMoments(source)
        .filter(({type}) => type === 'serve')
        .map(({timeMs}) => timeMs / 1000),
  ],
  [
    'Sportscode',
    source =>
      readInstances(source).map(instance =>
        Number(getElementText(instance, 'start')),
      ),
  ],
  ['WebVTT', source => readCues(source).map(({startTime}) => startTime)],
])('%s', (_name, readStartSeconds) => {
  test.each([42, 0, 3725.5])('a rally at %d s starts at that time', seconds => {
    expect(
      readStartSeconds(
        buildTestReport(playEvents(startTimedMatch(seconds), 'ace')),
      ),
    ).toEqual([seconds]);
  });

  test('a rally with no time code is left out', () => {
    const recorder = playEvents(startTestMatch(), 'ace');
    recorder.dispatch({type: 'startVideoClock'});
    expect(
      readStartSeconds(buildTestReport(playEvents(recorder, 'ace'))),
    ).toEqual([0]);
  });

  test('an open rally is left out', () => {
    expect(
      readStartSeconds(
        buildTestReport(playEvents(startTimedMatch(42), '5 opp')),
      ),
    ).toEqual([]);
  });

  test('it parses with special characters in names', () => {
    expect(readStartSeconds(buildSpecialNamesReport())).toHaveLength(5);
  });
});

describe('Hudl moments', () => {
  const moments = readMoments(report);

  test.each([
    [{type: 'attack'}, total.attack.attempts],
    [{type: 'attack', result: 'kill'}, total.attack.kills],
    [{type: 'attack', result: 'error'}, total.attack.errors],
    [{type: 'serve', result: 'ace'}, total.aces],
    [{type: 'pass'}, total.receptions],
    [{type: 'dig'}, total.digs],
    [{type: 'block', result: 'block'}, report.totals.points.us.block],
  ])('%j equal the box score', (tags, expectedCount) => {
    expect(
      moments.filter(moment =>
        Object.entries(tags).every(([key, value]) => moment[key] === value),
      ),
    ).toHaveLength(expectedCount);
  });

  test('a dig that assisted is a dig and an assist', () => {
    const recorder = playEvents(startTimedMatch(42), '5 opp 3 12 kill');
    expect(
      readMoments(buildTestReport(recorder))
        .filter(({playerJersey}) => playerJersey === '3')
        .map(({type, result}) => [type, result]),
    ).toEqual([
      ['dig', undefined],
      ['set', 'assist'],
    ]);
  });

  test('the score includes the rallies before the video started', () => {
    const recorder = playEvents(startTestMatch(), 'ace', 'ace');
    recorder.dispatch({type: 'startVideoClock'});
    expect(sumOurPoints(playEvents(recorder, 'ace'))).toBe(3);
  });

  test('a starting score and bare points add up to the score', () => {
    const {format} = report.matches[0].state.log.match;
    const recorder = playEvents(
      startTimedMatch(42, {
        format: {
          ...format,
          regularSet: {...format.regularSet, startingScore: 4},
        },
      }),
      'ace',
    );
    recorder.dispatch({type: 'awardPoint', pointTo: 'us', cause: 'penalty'});
    expect(sumOurPoints(recorder)).toBe(6);
  });
});

test('Sportscode labels every kill in the box score', () => {
  expect(
    readInstances(report).filter(instance =>
      instance.textContent.includes('Kill by'),
    ),
  ).toHaveLength(total.attack.kills);
});

test('WebVTT names every kill in the box score', () => {
  expect(
    readCues(report).filter(({text}) => text.includes('Kill by')),
  ).toHaveLength(total.attack.kills);
});

test('WebVTT escapes markup in a name', () => {
  expect(readCues(buildSpecialNamesReport())[3].text).toContain(
    'Kill by 15 &lt;/script&gt;',
  );
});
