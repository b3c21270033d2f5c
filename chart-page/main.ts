import type {EChartsOption} from 'echarts';
import {BarChart, LineChart} from 'echarts/charts';
import {
  AriaComponent,
  GridComponent,
  LegendPlainComponent,
  MarkAreaComponent,
  MarkLineComponent,
  MarkPointComponent,
  TooltipComponent,
} from 'echarts/components';
import * as echarts from 'echarts/core';
import {LabelLayout} from 'echarts/features';
import {SVGRenderer} from 'echarts/renderers';

import {fonts} from 'configuration/fonts';

import {chartTheme} from './theme';

echarts.use([
  AriaComponent,
  BarChart,
  GridComponent,
  LabelLayout,
  LegendPlainComponent,
  LineChart,
  MarkAreaComponent,
  MarkLineComponent,
  MarkPointComponent,
  SVGRenderer,
  TooltipComponent,
]);

const container = document.getElementById('chart');
const chart = echarts.init(container, chartTheme, {renderer: 'svg'});
// ECharts caches text widths, so the font must load before the first layout.
const fontLoading = document.fonts.load(`1em ${fonts.bold}`);

async function renderChart(option: EChartsOption): Promise<void> {
  await fontLoading;
  // richText draws the tooltip as SVG text; the default mode assigns innerHTML.
  // Avoid {a} and {b} in a tooltip formatter: ECharts HTML-escapes them in this mode too.
  const tooltip = option.tooltip && {
    ...option.tooltip,
    renderMode: 'richText',
    confine: true,
  };
  chart.setOption({animation: false, ...option, tooltip}, {notMerge: true});
}

// Android's WebView dispatches a non-bubbling event on `document`, while iOS and
// browsers dispatch on `window`. The capture phase receives both.
window.addEventListener(
  'message',
  ({data}: MessageEvent<string>) => renderChart(JSON.parse(data)),
  {capture: true},
);
new ResizeObserver(() => chart.resize()).observe(document.body);
