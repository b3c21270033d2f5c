import {useMemo} from 'react';
import {
  useWindowDimensions,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import {colors} from 'configuration/colors';
import {radii, spacing, useTokens, type Tokens} from 'theme';

type LayoutPart = 'card' | 'tiles' | 'tilePair' | 'tile' | 'figure' | 'words';
type CourtPart = 'court' | 'zoneRow' | 'frontZoneRow' | 'zone' | 'heat';
type AllowancePart = 'allowances' | 'allowance';
type TextPart = 'label' | 'detail' | 'headline' | 'figure' | 'allowance';

export type FactCardStyles = Record<
  LayoutPart | CourtPart | AllowancePart,
  ViewStyle
> &
  Record<`${TextPart}Text`, TextStyle>;

export const RUN_TONES = {
  us: {borderColor: colors.greenOutline},
  them: {borderColor: colors.accentBright, backgroundColor: colors.accentTint},
} as const;

interface CardLayout {
  /** Multiplies every size. At 1 the card fits a 360×640 window. */
  scale: number;
  hasTwoColumns: boolean;
  hasSideStrip: boolean;
}

const INLINE_LAYOUT: CardLayout = {
  scale: 1,
  hasTwoColumns: false,
  hasSideStrip: false,
};
const MIN_SCALE = 0.9;

function getFullScreenLayout(
  width: number,
  height: number,
  {isLandscape, isTablet}: Tokens,
): CardLayout {
  // A phone in landscape has width to spare and no height.
  const hasSideStrip = isLandscape && !isTablet;
  const scale = isLandscape
    ? Math.min(width / (hasSideStrip ? 844 : 720), height / 390)
    : Math.min(width / 360, height / 640);
  return {
    scale: Math.max(MIN_SCALE, scale),
    hasTwoColumns: isLandscape,
    hasSideStrip,
  };
}

function buildStyles({
  scale,
  hasTwoColumns,
  hasSideStrip,
}: CardLayout): FactCardStyles {
  const scaleSize = (size: number): number => Math.round(size * scale);
  const buildTextSize = (fontSize: number): TextStyle => ({
    fontSize: scaleSize(fontSize),
    lineHeight: scaleSize(fontSize * 1.22),
  });
  const gap = scaleSize(spacing.xs);
  const padding = scaleSize(10);
  const figureWidth = scaleSize(86);
  const surface = {
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.outlineTile,
    backgroundColor: colors.console,
  };
  return {
    card: {flexGrow: 1, flexDirection: hasSideStrip ? 'row' : 'column', gap},
    tiles: {...(hasSideStrip ? {flex: 1} : {flexGrow: 1}), gap},
    tilePair: {
      flexGrow: 1,
      flexDirection: hasTwoColumns ? 'row' : 'column',
      gap,
    },
    tile: {
      ...surface,
      minHeight: scaleSize(92),
      ...(hasTwoColumns ? {flex: 1} : {flexGrow: 1}),
      flexDirection: 'row',
      alignItems: 'center',
      gap: padding,
      paddingHorizontal: padding,
      paddingVertical: gap,
    },
    figure: {width: figureWidth, alignItems: 'center'},
    words: {flex: 1},
    labelText: buildTextSize(13),
    detailText: buildTextSize(15),
    headlineText: buildTextSize(26),
    figureText: buildTextSize(36),
    court: {
      width: figureWidth,
      height: scaleSize(76),
      borderWidth: 1,
      borderTopWidth: 4,
      borderColor: colors.courtLine,
      borderTopColor: colors.text,
      backgroundColor: colors.courtFloor,
    },
    zoneRow: {flex: 1, flexDirection: 'row'},
    frontZoneRow: {borderBottomWidth: 1, borderBottomColor: colors.courtLine},
    zone: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 0.5,
      borderColor: colors.courtGuide,
    },
    heat: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      left: 0,
      backgroundColor: colors.accent,
    },
    allowances: {
      ...surface,
      flexDirection: hasSideStrip ? 'column' : 'row',
      justifyContent: 'space-around',
      gap: spacing.sm,
      maxWidth: hasSideStrip ? 124 : undefined,
      paddingHorizontal: padding,
      paddingVertical: gap,
    },
    allowance: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: gap + 2,
    },
    allowanceText: {...buildTextSize(12), flexShrink: 1},
  };
}

export function useFactCardStyles(isFullScreen: boolean): FactCardStyles {
  const tokens = useTokens();
  const {width, height} = useWindowDimensions();
  return useMemo(
    () =>
      buildStyles(
        isFullScreen
          ? getFullScreenLayout(width, height, tokens)
          : INLINE_LAYOUT,
      ),
    [isFullScreen, width, height, tokens],
  );
}
