import {useMemo} from 'react';
import type {TextStyle, ViewStyle} from 'react-native';

import {colors} from 'configuration/colors';
import {radii, spacing} from 'theme';

import {useCardLayout, type CardLayout} from './useCardLayout';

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
      maxWidth: hasSideStrip ? scaleSize(112) : undefined,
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
  const {scale, hasTwoColumns, hasSideStrip} = useCardLayout(isFullScreen);
  return useMemo(
    () => buildStyles({scale, hasTwoColumns, hasSideStrip}),
    [scale, hasTwoColumns, hasSideStrip],
  );
}
