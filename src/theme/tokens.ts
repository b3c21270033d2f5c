export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;
export const radii = {
  small: 8,
  control: 12,
  tile: 18,
  panel: 24,
  pill: 999,
} as const;
export const MIN_TOUCH_SIZE = 44;

export const TABLET_MIN_SHORT_SIDE = 600;
export const WIDE_MIN_WIDTH = 600;
/** Half of a split portrait screen is wider than high, but too narrow for the landscape layouts. */
export const LANDSCAPE_MIN_WIDTH = 540;

export interface WindowClass {
  isTablet: boolean;
  isLandscape: boolean;
  /** Wide enough for two columns: any tablet, or a phone in landscape. */
  isWide: boolean;
}

export interface Tokens extends WindowClass {
  buttonHeight: number;
  fieldHeight: number;
  headerHeight: number;
  iconSize: number;
  /** Between recording buttons. */
  padGap: number;
  pagePadding: number;
  panelPadding: number;
  sectionGap: number;
}

export function createTokens(windowClass: WindowClass): Tokens {
  const {isTablet} = windowClass;
  return {
    ...windowClass,
    buttonHeight: isTablet ? 52 : MIN_TOUCH_SIZE,
    fieldHeight: isTablet ? 54 : 46,
    headerHeight: isTablet ? 64 : 54,
    iconSize: isTablet ? 22 : 18,
    padGap: isTablet ? spacing.sm : 5,
    pagePadding: isTablet ? spacing.lg : spacing.md,
    panelPadding: isTablet ? 20 : 14,
    sectionGap: isTablet ? spacing.lg : spacing.md,
  };
}
