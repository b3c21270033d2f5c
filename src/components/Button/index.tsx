import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';

import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {useTokens} from 'theme';

import {
  BUTTON_TONES,
  getLabelColor,
  useStyles,
  type ButtonTone,
} from './styles';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  tone?: ButtonTone;
  icon?: LucideIcon;
}

export function Button({
  label,
  tone = 'dark',
  icon: Icon,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const {iconSize} = useTokens();
  const color = getLabelColor(tone);
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, BUTTON_TONES[tone], style]}>
      {Icon && <Icon size={iconSize} color={color} aria-hidden />}
      <Text variant="button" align="center" style={[styles.label, {color}]}>
        {label}
      </Text>
    </Touchable>
  );
}
