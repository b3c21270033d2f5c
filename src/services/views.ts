import type {EChartsOption} from 'echarts';

export interface ChartViewProps {
  /** JSON-serializable: it reaches the chart page as data, never as markup. */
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
