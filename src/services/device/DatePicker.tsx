import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {parseISO} from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';

import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors} from 'configuration/colors';
import {formatIsoDate, formatMatchDate} from 'formatting/dates';
import type {DatePickerProps} from 'services/views';
import {createStylesHook, radii, spacing, useTokens} from 'theme';

const useStyles = createStylesHook(({fieldHeight}) => ({
  iosPicker: {alignSelf: 'flex-start', minHeight: fieldHeight},
  androidField: {
    minHeight: fieldHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.field,
  },
  androidDate: {flex: 1},
}));

export function DatePicker({
  value,
  onChange,
  accessibilityLabel,
}: DatePickerProps): ReactElement {
  const styles = useStyles();
  const {iconSize} = useTokens();
  const pickerProps = {
    mode: 'date',
    value: parseISO(value),
    onValueChange: (_event: unknown, date: Date): void =>
      onChange(formatIsoDate(date)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accentColor={colors.accentBright}
        accessibilityLabel={accessibilityLabel}
        style={styles.iosPicker}
      />
    );
  }
  // Android's picker is a dialog with no field of its own.
  const dateText = formatMatchDate(value);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-valuetext={dateText}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
      style={styles.androidField}>
      <Text variant="bodyStrong" style={styles.androidDate}>
        {dateText}
      </Text>
      <Calendar color={colors.textMuted} size={iconSize} />
    </Touchable>
  );
}
