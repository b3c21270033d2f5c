import {chartSeriesColors, colors} from 'configuration/colors';
import {fonts} from 'configuration/fonts';

const fontFamily = `${fonts.bold}, sans-serif`;
const textStyle = {color: colors.text, fontFamily};
const mutedTextStyle = {color: colors.textMuted, fontFamily};

const axis = {
  axisLine: {lineStyle: {color: colors.outlineStrong}},
  axisTick: {show: false},
  axisLabel: mutedTextStyle,
  nameTextStyle: mutedTextStyle,
  splitLine: {lineStyle: {color: colors.outlineFaint}},
};

/** Defaults for every chart. An option overrides any of them. */
export const chartTheme = {
  darkMode: true,
  backgroundColor: colors.transparent,
  color: chartSeriesColors,
  textStyle: {fontFamily},
  categoryAxis: axis,
  valueAxis: axis,
  legend: {textStyle, inactiveColor: colors.textHint},
  markLine: {label: mutedTextStyle},
  markArea: {label: mutedTextStyle},
  tooltip: {
    backgroundColor: colors.tileRaised,
    borderColor: colors.outlineStrong,
    textStyle,
  },
};
