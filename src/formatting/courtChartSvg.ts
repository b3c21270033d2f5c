import type {Spot, Team} from 'types/rally';
import type {CourtPalette} from 'configuration/courtPalettes';
import {translate} from 'i18n';
import {isOutOfBounds, ZONE_GRID} from 'rules/zones';
import {countSpotsByZone, type ChartSpot, type SpotResult} from 'stats/spots';

export type CourtChartMode = 'spots' | 'heatMap';

export interface CourtChartOptions {
  /** The half that the balls land in. Both are drawn as seen from our end line. */
  half: Team;
  mode: CourtChartMode;
  palette: CourtPalette;
}

export const ZONE_SIZE = 80;
const COURT_SIZE = 3 * ZONE_SIZE;
const OUT_BAND = 40;
const NET_BAND = 22;
export const CHART_WIDTH = COURT_SIZE + 2 * OUT_BAND;
export const CHART_HEIGHT = COURT_SIZE + OUT_BAND + NET_BAND;

const MARKER_RADIUS = 5;
const DENSE_MARKER_RADIUS = 3;
const DENSE_SPOT_COUNT = 150;
/** Later results are painted over earlier ones. */
const PAINT_ORDER: readonly SpotResult[] = ['inPlay', 'error', 'point'];

function getCourtTop(half: Team): number {
  return half === 'us' ? NET_BAND : OUT_BAND;
}

function convertSpotToChart({x, y}: Spot, half: Team): Spot {
  return {
    x: OUT_BAND + (half === 'us' ? x : 1 - x) * COURT_SIZE,
    y: getCourtTop(half) + (half === 'us' ? y : 1 - y) * COURT_SIZE,
  };
}

/** Each zone with its top left corner, in chart units. */
export function listZoneCells(half: Team): (Spot & {zone: number})[] {
  const zones = half === 'us' ? ZONE_GRID.flat() : ZONE_GRID.flat().reverse();
  return zones.map((zone, index) => ({
    zone,
    x: OUT_BAND + (index % 3) * ZONE_SIZE,
    y: getCourtTop(half) + Math.floor(index / 3) * ZONE_SIZE,
  }));
}

/** A disc for a point, a triangle for a ball in play and a cross for an error. */
function buildMarkerPath(
  result: SpotResult,
  {x, y}: Spot,
  radius: number,
): string {
  const size = 2 * radius;
  switch (result) {
    case 'point':
      return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${size} 0a${radius} ${radius} 0 1 0 ${-size} 0z`;
    case 'inPlay':
      return `M${x} ${y - radius}l${radius} ${size}h${-size}z`;
    case 'error':
      return `M${x - radius} ${y - radius}l${size} ${size}m0 ${-size}l${-size} ${size}`;
  }
}

/** One path holds every marker of a result, so the node count is independent of the spot count. */
function drawMarkers(
  result: SpotResult,
  centers: readonly Spot[],
  radius: number,
  palette: CourtPalette,
): string {
  if (centers.length === 0) {
    return '';
  }
  const color = palette.markers[result];
  const paint =
    result === 'point'
      ? `fill="${color}" stroke="${palette.surround}" stroke-width="0.75"`
      : `fill="none" stroke="${color}" stroke-width="${radius / (result === 'inPlay' ? 4 : 2.5)}"`;
  const path = centers
    .map(center => buildMarkerPath(result, center, radius))
    .join('');
  return `<path d="${path}" ${paint} stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Keeps a ball that is far out of bounds inside the picture. */
function clampCoordinate(coordinate: number, chartSize: number): number {
  const margin = 2 * MARKER_RADIUS;
  return Math.round(Math.min(Math.max(coordinate, margin), chartSize - margin));
}

/** The spots that are drawn as markers. A heat map counts the others in their zones. */
export function selectMarkedSpots(
  spots: readonly ChartSpot[],
  mode: CourtChartMode,
): readonly ChartSpot[] {
  return mode === 'heatMap' ? spots.filter(isOutOfBounds) : spots;
}

function drawSpots(
  spots: readonly ChartSpot[],
  {half, mode, palette}: CourtChartOptions,
): string {
  const radius =
    spots.length > DENSE_SPOT_COUNT ? DENSE_MARKER_RADIUS : MARKER_RADIUS;
  const markedSpots = selectMarkedSpots(spots, mode);
  return PAINT_ORDER.map(result => {
    const centers = markedSpots
      .filter(spot => spot.result === result)
      .map(spot => convertSpotToChart(spot, half))
      .map(({x, y}) => ({
        x: clampCoordinate(x, CHART_WIDTH),
        y: clampCoordinate(y, CHART_HEIGHT),
      }));
    return drawMarkers(result, centers, radius, palette);
  }).join('');
}

function drawText(
  text: string | number,
  {x, y}: Spot,
  fontSize: number,
  palette: CourtPalette,
): string {
  return `<text x="${x}" y="${y}" text-anchor="middle" font-family="${palette.fontFamily}" font-size="${fontSize}" fill="${palette.text}">${text}</text>`;
}

function drawHeatMap(
  spots: readonly ChartSpot[],
  {half, palette}: CourtChartOptions,
): string {
  const counts = countSpotsByZone(spots);
  const cells = listZoneCells(half).map(cell => ({
    ...cell,
    count: counts.get(cell.zone) ?? 0,
  }));
  const maxCount = Math.max(...cells.map(({count}) => count));
  return cells
    .filter(({count}) => count > 0)
    .map(
      ({x, y, count}) =>
        `<rect x="${x}" y="${y}" width="${ZONE_SIZE}" height="${ZONE_SIZE}" fill="${palette.heat}" fill-opacity="${(count / maxCount).toFixed(2)}"/>` +
        drawText(
          count,
          {x: x + ZONE_SIZE / 2, y: y + ZONE_SIZE / 2 + 10},
          26,
          palette,
        ),
    )
    .join('');
}

function drawCourtLines({half, palette}: CourtChartOptions): string {
  const top = getCourtTop(half);
  const getLineY = (zonesFromNet: number): number =>
    top + (half === 'us' ? zonesFromNet : 3 - zonesFromNet) * ZONE_SIZE;
  const netY = getLineY(0);
  return [
    `<path d="M${OUT_BAND + ZONE_SIZE} ${top}v${COURT_SIZE}m${ZONE_SIZE} 0v${-COURT_SIZE}M${OUT_BAND} ${getLineY(2)}h${COURT_SIZE}" fill="none" stroke="${palette.guide}"/>`,
    `<path d="M${OUT_BAND} ${top}h${COURT_SIZE}v${COURT_SIZE}h${-COURT_SIZE}zM${OUT_BAND} ${getLineY(1)}h${COURT_SIZE}" fill="none" stroke="${palette.line}" stroke-width="1.5"/>`,
    `<path d="M${OUT_BAND - 12} ${netY}h${COURT_SIZE + 24}" stroke="${palette.text}" stroke-width="5" stroke-linecap="round"/>`,
    drawText(
      translate('reports.court.net'),
      {x: CHART_WIDTH / 2, y: netY + (half === 'us' ? -8 : 16)},
      10,
      palette,
    ),
    ...listZoneCells(half).map(({zone, x, y}) =>
      drawText(zone, {x: x + 9, y: y + 15}, 10, palette),
    ),
  ].join('');
}

function wrapSvg(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}

/** A 3×3 half court. In both modes a ball that is out of bounds is a marker outside the lines. */
export function buildCourtChartSvg(
  spots: readonly ChartSpot[],
  options: CourtChartOptions,
): string {
  const {half, mode, palette} = options;
  return wrapSvg(
    CHART_WIDTH,
    CHART_HEIGHT,
    [
      `<rect width="${CHART_WIDTH}" height="${CHART_HEIGHT}" rx="12" fill="${palette.surround}"/>`,
      `<rect x="${OUT_BAND}" y="${getCourtTop(half)}" width="${COURT_SIZE}" height="${COURT_SIZE}" fill="${palette.floor[half]}"/>`,
      mode === 'heatMap' ? drawHeatMap(spots, options) : '',
      drawCourtLines(options),
      drawSpots(spots, options),
    ].join(''),
  );
}

/** One marker, for a legend. */
export function buildMarkerSvg(
  result: SpotResult,
  palette: CourtPalette,
): string {
  const size = 3 * MARKER_RADIUS;
  return wrapSvg(
    size,
    size,
    drawMarkers(result, [{x: size / 2, y: size / 2}], MARKER_RADIUS, palette),
  );
}
