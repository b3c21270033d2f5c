export const colors = {
  transparent: 'transparent',
  page: '#000000',
  paper: '#FFFFFF',
  panel: '#050505',
  console: '#0F1013',
  tile: '#17181C',
  tileRaised: '#2C2F35',
  field: '#111111',
  dialog: '#0C0D12',
  scrim: 'rgba(0, 0, 0, 0.72)',

  outlineFaint: 'rgba(255, 255, 255, 0.1)',
  outlineTile: '#2C2F35',
  outlineStrong: 'rgba(255, 255, 255, 0.36)',
  outlineAccent: 'rgba(255, 52, 52, 0.4)',
  glow: 'rgba(255, 20, 20, 0.4)',

  /** For fills. It is too dark for small text; use `accentBright` there. */
  accent: '#C91D24',
  accentBright: '#FF2D2D',
  accentOutline: '#FF5B5B',
  accentDeep: '#650606',
  accentTint: '#1A0809',
  accentHairline: 'rgba(255, 197, 128, 0.56)',

  text: '#FFFFFF',
  textMuted: '#A8A8A8',
  textHint: '#888888',
  textOnLight: '#111111',
  gold: '#F1D48D',

  green: '#17D42F',
  greenOutline: '#40F15A',
  amber: '#E2A20A',
  amberOutline: '#F1BE4C',
  amberTint: '#1C1503',
  mauve: '#784B53',
  mauveOutline: '#A76C79',
  opponent: '#0D2145',
  opponentOutline: '#5B9BFF',
  libero: '#DBCA0D',

  courtFloor: '#2A1113',
  courtFloorOpponent: '#0B1322',
  courtLine: 'rgba(255, 255, 255, 0.55)',
  courtGuide: 'rgba(255, 255, 255, 0.12)',
} as const;

export const chartSeriesColors = [
  '#FFFFFF',
  '#DBCA0D',
  '#DE5346',
  '#0264E1',
  '#00C95E',
] as const;
