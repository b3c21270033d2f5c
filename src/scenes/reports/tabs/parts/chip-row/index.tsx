import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Chip} from 'components/Chip';
import type {ChoiceOption} from 'components/ChoiceGroup';
import {HorizontalScroller} from 'components/HorizontalScroller';

import {useStyles} from './styles';

interface ChipRowProps<Value> {
  /** Spoken, not shown. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  /** Continues on further lines instead of scrolling. */
  wraps?: boolean;
  onSelect: (value: NoInfer<Value>) => void;
}

/** A single choice on one line, which scrolls sideways when it overflows. */
export function ChipRow<Value extends string | number | undefined>({
  label,
  options,
  value,
  wraps = false,
  onSelect,
}: ChipRowProps<Value>): ReactElement {
  const styles = useStyles();
  const chips = options.map(option => (
    <Chip
      key={String(option.value)}
      role="radio"
      label={option.label}
      selected={option.value === value}
      onPress={() => onSelect(option.value)}
      style={styles.chip}
    />
  ));
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={wraps && styles.wrappingChips}>
      {wraps ? (
        chips
      ) : (
        <HorizontalScroller contentStyle={styles.scrollingChips}>
          {chips}
        </HorizontalScroller>
      )}
    </View>
  );
}
