import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useServices} from 'context/services';
import {formatNumberedSetScore} from 'formatting/reportBasis';
import {formatRunScore, formatRunStart} from 'formatting/scoreFlow';
import {translate} from 'i18n';
import {useOpenMetric} from 'scenes/reports/tabs/useOpenMetric';
import type {Report} from 'stats/report';
import {buildScoreFlow, MIN_HIGHLIGHTED_RUN_LENGTH} from 'stats/scoreFlow';

import {buildScoreFlowOption, getScoreFlowHeight} from './scoreFlowOption';
import {useStyles} from './styles';

export function ScoreFlowPanel({report}: {report: Report}): ReactElement {
  const styles = useStyles();
  const {ChartView} = useServices();
  const openMetric = useOpenMetric(report);
  const flows = report.sets
    .filter(({totals}) => totals.rallyCount > 0)
    .map(buildScoreFlow);
  const title = translate('reports.flow.title');
  return (
    <Panel
      title={title}
      hint={translate('reports.flow.hint', {
        runLength: MIN_HIGHLIGHTED_RUN_LENGTH,
      })}>
      <ChartView
        option={buildScoreFlowOption(flows)}
        height={getScoreFlowHeight(flows.length)}
        accessibilityLabel={[
          title,
          ...flows.map(({set}) => formatNumberedSetScore(set)),
        ].join('. ')}
      />
      <View style={styles.runs}>
        {flows.flatMap(({set, runs}) =>
          runs.map(run => {
            const {team, eventIds} = run;
            return (
              <Touchable
                key={eventIds[0]}
                onPress={() => openMetric({source: 'run', team, eventIds})}
                style={styles.run}>
                <Text
                  variant="button"
                  tone={team === 'us' ? 'positive' : 'accent'}>
                  {translate('reports.flow.runScore', {
                    score: formatRunScore(run),
                  })}
                </Text>
                <Text variant="caption" tone="muted">
                  {formatRunStart(run, set.log.index)}
                </Text>
              </Touchable>
            );
          }),
        )}
      </View>
    </Panel>
  );
}
