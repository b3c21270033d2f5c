import type {ReactElement} from 'react';

import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';

import {useStyles} from './styles';

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  selected: boolean;
  role?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  selected,
  role = 'checkbox',
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      {...touchableProps}
      style={[styles.chip, selected && styles.selectedChip, style]}>
      <Text variant="button" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}
