import {XMLParser} from 'fast-xml-parser';

import {PRINT_COURT_PALETTE} from 'configuration/courtPalettes';
import {
  buildCourtChartSvg,
  buildMarkerSvg,
  CHART_HEIGHT,
  listZoneCells,
} from 'formatting/courtChartSvg';
import {describeSpots} from 'formatting/spots';
import {SPOT_RESULTS} from 'stats/spots';

import {
  buildTestReport,
  playToScore,
  startNextSet,
  startTestMatch,
} from '../../support/matches';
import {markLatestSpot, playInRotationOne} from '../../support/reports';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseAttributeValue: true,
  isArray: tagName => ['rect', 'path', 'text'].includes(tagName),
});

const parseChart = (spots, options = {}) =>
  parser.parse(
    buildCourtChartSvg(spots, {
      half: 'us',
      mode: 'spots',
      palette: PRINT_COURT_PALETTE,
      ...options,
    }),
  ).svg;

function getErrorMarkerY(chart) {
  const marker = chart.path.find(
    ({stroke}) => stroke === PRINT_COURT_PALETTE.markers.error,
  );
  return Number(/^M\S+ ([\d.]+)/.exec(marker.d)[1]);
}

const listHeatCells = chart =>
  chart.rect.filter(({fill}) => fill === PRINT_COURT_PALETTE.heat);

const ONE_METER_LONG = {x: 0.5, y: 10 / 9, result: 'error'};

test.each(['spots', 'heatMap'])(
  'draws a ball one meter long behind the end line in mode %s',
  mode => {
    const chart = parseChart([ONE_METER_LONG], {mode});
    const floor = chart.rect.find(
      ({fill}) => fill === PRINT_COURT_PALETTE.floor.us,
    );
    expect(getErrorMarkerY(chart)).toBeGreaterThan(floor.y + floor.height);
  },
);

test('counts a ball that is out in no zone', () => {
  expect(
    listHeatCells(parseChart([ONE_METER_LONG], {mode: 'heatMap'})),
  ).toEqual([]);
});

test('keeps a ball that is far out inside the view box', () => {
  expect(getErrorMarkerY(parseChart([{...ONE_METER_LONG, y: 5}]))).toBeLessThan(
    CHART_HEIGHT,
  );
});

test('counts a serve to zone 1 from each end of the gym as two in zone 1', () => {
  const serveToZoneOne = recorder =>
    markLatestSpot(playInRotationOne(recorder, 'us', 'ace'), 0.9, 0.9);
  const recorder = serveToZoneOne(startTestMatch());
  serveToZoneOne(startNextSet(playToScore(recorder, 25, 0)));
  expect(
    describeSpots(buildTestReport(recorder).totals.spots.us.serve, 'them'),
  ).toBe('Their half. Zone 1: 2');
});

test.each([
  ['us', [4, 3, 2, 7, 8, 9, 5, 6, 1]],
  ['them', [1, 6, 5, 9, 8, 7, 2, 3, 4]],
])('lays out half %s as seen from our end line', (half, expectedZones) => {
  expect(listZoneCells(half).map(({zone}) => zone)).toEqual(expectedZones);
});

test('shades each zone in proportion to the highest count', () => {
  const spots = [0.1, 0.9, 0.9].map(x => ({x, y: 0.9, result: 'point'}));
  expect(
    listHeatCells(parseChart(spots, {mode: 'heatMap'})).map(
      cell => cell['fill-opacity'],
    ),
  ).toEqual([0.5, 1]);
});

test('gives each result its own shape', () => {
  const shapes = SPOT_RESULTS.map(
    result =>
      parser.parse(buildMarkerSvg(result, PRINT_COURT_PALETTE)).svg.path[0].d,
  );
  expect(new Set(shapes).size).toBe(SPOT_RESULTS.length);
});

test('uses as many paths for 3,000 spots as for 3', () => {
  const createSpots = length =>
    Array.from({length}, (_value, index) => ({
      x: index / length,
      y: 0.5,
      result: SPOT_RESULTS[index % 3],
    }));
  expect(parseChart(createSpots(3000)).path).toHaveLength(
    parseChart(createSpots(3)).path.length,
  );
});
