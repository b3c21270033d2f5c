import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ChoiceOption} from 'components/ChoiceGroup';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useTokens} from 'theme';

import {useStyles} from './styles';

interface SegmentedControlProps<Value> {
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const MAX_FULL_SIZE_SEGMENTS = 4;

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const {isWide} = useTokens();
  const labelVariant =
    isWide || options.length <= MAX_FULL_SIZE_SEGMENTS ? 'button' : 'label';
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}>
            <Text
              variant={labelVariant}
              tone={isSelected ? 'normal' : 'muted'}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
