import type {CSSProperties, ReactElement} from 'react';

import {colors} from 'configuration/colors';
import {fonts} from 'configuration/fonts';
import type {DatePickerProps} from 'services/views';
import {radii, spacing, useTokens} from 'theme';

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  padding: `0 ${spacing.md}px`,
  border: `1px solid ${colors.outlineStrong}`,
  borderRadius: radii.control,
  background: colors.field,
  color: colors.text,
  font: `16px ${fonts.bold}`,
};

export function DatePicker({
  value,
  onChange,
  accessibilityLabel,
}: DatePickerProps): ReactElement {
  const {fieldHeight} = useTokens();
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      value={value}
      onChange={({target}) => onChange(target.value)}
      style={{...INPUT_STYLE, height: fieldHeight}}
    />
  );
}
