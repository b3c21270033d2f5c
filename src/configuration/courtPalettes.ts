import {colors} from './colors';
import {fonts} from './fonts';

export interface CourtPalette {
  surround: string;
  floor: {us: string; them: string};
  line: string;
  guide: string;
  text: string;
  /** `text` keeps a contrast of 4.5 on it. */
  heat: string;
  markers: {point: string; inPlay: string; error: string};
  fontFamily: string;
}

export const SCREEN_COURT_PALETTE: CourtPalette = {
  surround: colors.console,
  floor: {us: colors.courtFloor, them: colors.courtFloorOpponent},
  line: colors.courtLine,
  guide: colors.courtGuide,
  text: colors.text,
  heat: colors.accent,
  markers: {
    point: colors.greenOutline,
    inPlay: colors.textMuted,
    error: colors.accentOutline,
  },
  fontFamily: fonts.extraBold,
};

export const PRINT_COURT_PALETTE: CourtPalette = {
  surround: '#F1F1F3',
  floor: {us: '#FFFFFF', them: '#FFFFFF'},
  line: '#444444',
  guide: '#CCCCCC',
  text: colors.textOnLight,
  heat: '#F0787D',
  markers: {
    point: '#0A7D1C',
    inPlay: '#666666',
    error: colors.accent,
  },
  fontFamily: 'Helvetica, Arial, sans-serif',
};
