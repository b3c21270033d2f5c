import type {EChartsOption} from 'echarts';
import type {PropsWithChildren} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface ChartViewProps {
  /**
   * JSON-serializable: it reaches the chart page as data, never as markup. The page supplies the
   * colors and font, draws tooltips as plain text, and has only the modules in chart-page/main.ts.
   */
  option: EChartsOption;
  height: number;
  accessibilityLabel: string;
}

export interface DatePickerProps {
  /** Local calendar date, YYYY-MM-DD. */
  value: string;
  onChange(value: string): void;
  accessibilityLabel: string;
}

/** A recording button. It must take a tap while other fingers are down, and dim while pressed. */
export interface PadButtonProps extends PropsWithChildren {
  accessibilityLabel: string;
  accessibilityHint?: string;
  disabled?: boolean;
  selected?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}
