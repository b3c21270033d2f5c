import {useMemo, useState, type ReactElement} from 'react';

import {Panel} from 'components/Panel';
import {useServices} from 'context/services';
import {formatMeasure} from 'formatting/measures';
import {translate} from 'i18n';
import {ChipRow} from 'scenes/reports/tabs/parts/chip-row';
import {KEY_STATISTIC_IDS, type KeyStatisticId} from 'stats/leaders';
import {buildTrend, type Appearance} from 'stats/playerSeason';
import {useTokens} from 'theme';

import {buildTrendChartOption} from './trendChartOption';

interface TrendPanelProps {
  appearances: readonly Appearance[];
  initialStatisticId: KeyStatisticId;
}

export function TrendPanel({
  appearances,
  initialStatisticId,
}: TrendPanelProps): ReactElement {
  const {ChartView} = useServices();
  const {isTablet} = useTokens();
  const [statisticId, setStatisticId] = useState(initialStatisticId);
  const trend = useMemo(
    () => buildTrend(appearances, statisticId),
    [appearances, statisticId],
  );
  const option = useMemo(() => buildTrendChartOption(trend), [trend]);
  const statistic = translate(`statistics.${statisticId}.name`);
  return (
    <Panel title={translate('playerReport.trend.title')} hint={statistic}>
      <ChipRow
        label={translate('playerReport.trend.statistic')}
        options={KEY_STATISTIC_IDS.map(value => ({
          value,
          label: translate(`seasonReport.statistics.${value}`),
        }))}
        value={statisticId}
        onSelect={setStatisticId}
      />
      <ChartView
        option={option}
        height={isTablet ? 280 : 220}
        accessibilityLabel={translate('playerReport.trend.description', {
          statistic,
          values: trend.map(({measure}) => formatMeasure(measure)).join(', '),
        })}
      />
    </Panel>
  );
}
