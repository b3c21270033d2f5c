import type {ReactElement} from 'react';
import {Circle, Defs, G, Path, RadialGradient, Stop} from 'react-native-svg';

import {colors} from 'configuration/colors';

const RADIUS = 50;
const SECTION_ANGLES = [0, 120, 240];
const SEAM_PATH = 'M0 0A55 55 0 0 1 22.7 -44.5';
const STRIPE_PATH =
  'M-16 6.2A71.3 71.3 0 0 1 4 -49.8A50 50 0 0 0 -19.1 -46.2A87.3 87.3 0 0 0 -32 7.2A55 55 0 0 0 -16 6.2Z';

/** An SVG group centered on the origin: three identical sections of three panels. */
export function Volleyball(): ReactElement {
  return (
    <G>
      <Defs>
        <RadialGradient id="ballShading" cx="36%" cy="30%" r="78%">
          <Stop offset={0.45} stopColor={colors.accentDeep} stopOpacity={0} />
          <Stop offset={1} stopColor={colors.accentTint} stopOpacity={0.7} />
        </RadialGradient>
      </Defs>
      <Circle r={RADIUS} fill={colors.text} />
      {SECTION_ANGLES.map(angle => (
        <G
          key={angle}
          transform={`rotate(${angle})`}
          stroke={colors.accentTint}
          strokeWidth={2}
          strokeLinejoin="round">
          <Path d={STRIPE_PATH} fill={colors.accentBright} />
          <Path d={SEAM_PATH} fill="none" />
        </G>
      ))}
      <Circle
        r={RADIUS}
        fill="url(#ballShading)"
        stroke={colors.accentTint}
        strokeWidth={2}
      />
    </G>
  );
}
