import type {ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';

import {Touchable} from 'components/Touchable';
import {colors} from 'configuration/colors';
import {translate} from 'i18n';

import {useStyles} from './styles';

/** Drawn in SVG because Android views do not support a skew transform. */
export function BackButton({onPress}: {onPress: () => void}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={translate('common.back')}
      onPress={onPress}
      style={styles.backButton}>
      <Svg width="100%" height="100%" viewBox="0 0 60 44" aria-hidden>
        <Rect
          x={15}
          y={3}
          width={45}
          height={38}
          rx={11}
          transform="skewX(-16)"
          fill={colors.accentTint}
          stroke={colors.outlineAccent}
          strokeWidth={1.2}
        />
        <Path
          d="M38 22H24M30 16l-6 6 6 6"
          fill="none"
          stroke={colors.accentBright}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Touchable>
  );
}
