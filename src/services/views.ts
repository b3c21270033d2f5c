import type {EChartsOption} from 'echarts';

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
