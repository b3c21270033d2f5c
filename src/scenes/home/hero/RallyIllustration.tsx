import type {ReactElement} from 'react';
import Svg, {
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import {colors} from 'configuration/colors';

import {Volleyball} from './Volleyball';

export const ILLUSTRATION_WIDTH = 320;
export const ILLUSTRATION_HEIGHT = 164;

const NET_TOP = 131;
const NET_CELL_SIZE = 10;
const NET_ROW_COUNT = 3;
const NET_PATH = [
  ...Array.from(
    {length: ILLUSTRATION_WIDTH / NET_CELL_SIZE},
    (_, columnIndex) =>
      `M${columnIndex * NET_CELL_SIZE} ${NET_TOP}v${NET_ROW_COUNT * NET_CELL_SIZE}`,
  ),
  ...Array.from(
    {length: NET_ROW_COUNT},
    (_, rowIndex) =>
      `M0 ${NET_TOP + (rowIndex + 1) * NET_CELL_SIZE}h${ILLUSTRATION_WIDTH}`,
  ),
].join('');
const TRAIL_PATH = 'M22 92Q60 42 118 32M8 112Q52 66 108 56M50 106Q76 86 108 80';

/** A glowing ball on its way over the net. */
export function RallyIllustration(): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${ILLUSTRATION_WIDTH} ${ILLUSTRATION_HEIGHT}`}>
      <Defs>
        <RadialGradient id="ballGlow">
          <Stop
            offset={0.3}
            stopColor={colors.accentBright}
            stopOpacity={0.8}
          />
          <Stop offset={0.65} stopColor={colors.accent} stopOpacity={0.26} />
          <Stop offset={1} stopColor={colors.accentDeep} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id="netFade">
          <Stop offset={0} stopColor={colors.text} stopOpacity={0} />
          <Stop offset={0.5} stopColor={colors.text} stopOpacity={1} />
          <Stop offset={1} stopColor={colors.text} stopOpacity={0} />
        </LinearGradient>
        <LinearGradient id="trailFade">
          <Stop offset={0} stopColor={colors.accentBright} stopOpacity={0} />
          <Stop offset={1} stopColor={colors.gold} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Ellipse cx={166} cy={72} rx={116} ry={72} fill="url(#ballGlow)" />
      <Path
        d={NET_PATH}
        stroke="url(#netFade)"
        strokeWidth={0.8}
        opacity={0.4}
      />
      <Rect
        y={NET_TOP - 4}
        width={ILLUSTRATION_WIDTH}
        height={5}
        fill="url(#netFade)"
      />
      <Path
        d={TRAIL_PATH}
        fill="none"
        stroke="url(#trailFade)"
        strokeWidth={3}
        strokeLinecap="round"
      />
      <G transform="translate(166 68)">
        <Volleyball />
      </G>
    </Svg>
  );
}
