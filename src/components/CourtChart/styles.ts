import {colors} from 'configuration/colors';
import {CHART_HEIGHT, CHART_WIDTH, ZONE_SIZE} from 'formatting/courtChartSvg';
import {createStylesHook, MIN_TOUCH_SIZE, spacing, type Tokens} from 'theme';

/** Keeps the whole court within the height of the window. */
function getMaxChartWidth({isTablet, isLandscape}: Tokens): number {
  if (isTablet) {
    return 460;
  }
  return isLandscape ? 260 : 340;
}

export const useStyles = createStylesHook(tokens => ({
  chart: {
    width: '100%',
    maxWidth: getMaxChartWidth(tokens),
    alignSelf: 'center',
    gap: spacing.xs,
  },
  court: {width: '100%', aspectRatio: CHART_WIDTH / CHART_HEIGHT},
  picture: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0},
  zone: {
    position: 'absolute',
    width: `${(100 * ZONE_SIZE) / CHART_WIDTH}%`,
    height: `${(100 * ZONE_SIZE) / CHART_HEIGHT}%`,
  },
  pressedZone: {flex: 1, backgroundColor: colors.outlineStrong},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  // Keeps its height when a filter leaves no entries, so the controls below stay in position.
  buttonLegend: {minHeight: MIN_TOUCH_SIZE},
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
}));
