import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';

import type {ButtonProps} from 'components/Button';
import {BUTTON_TONES, getLabelColor} from 'components/Button/styles';
import {Touchable} from 'components/Touchable';
import {useTokens} from 'theme';

import {useStyles} from './styles';

/** `label` is spoken, not shown. */
export function IconButton({
  label,
  tone = 'dark',
  icon: Icon,
  style,
  ...touchableProps
}: ButtonProps & {icon: LucideIcon}): ReactElement {
  const styles = useStyles();
  const {iconSize} = useTokens();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, BUTTON_TONES[tone], style]}>
      <Icon size={iconSize + 2} color={getLabelColor(tone)} aria-hidden />
    </Touchable>
  );
}
