import type {ReactElement} from 'react';
import {View} from 'react-native';

import {CourtChart} from 'components/CourtChart';
import {EmptyState} from 'components/EmptyState';
import {Text} from 'components/Text';
import type {CourtChartMode} from 'formatting/courtChartSvg';
import {translate} from 'i18n';
import {getOtherTeam} from 'rules/scoring';
import {useOpenMetric} from 'scenes/reports/tabs/useOpenMetric';
import type {Report} from 'stats/report';
import {filterSpots, type SpotFilter} from 'stats/spots';

interface SpotChartProps {
  report: Report;
  filter: SpotFilter;
  mode: CourtChartMode;
}

/** The spots of `report` that match `filter`, with how many balls have a spot at all. */
export function SpotChart({
  report,
  filter,
  mode,
}: SpotChartProps): ReactElement {
  const openMetric = useOpenMetric(report);
  const {team, skill} = filter;
  const skillSpots = filterSpots(report.totals.spots, {team, skill});
  if (skillSpots.length === 0) {
    return (
      <EmptyState
        title={translate('reports.court.empty.title')}
        hint={translate(`reports.court.empty.${team}`, {
          skill: translate(`volleyball.kinds.${skill}`),
        })}
      />
    );
  }
  const spots = filterSpots(report.totals.spots, filter);
  const counts =
    team === 'us' ? report.boxScore.total : report.boxScore.opponent;
  return (
    <View>
      <CourtChart
        title={translate(`reports.court.titles.${team}.${skill}`)}
        spots={spots}
        skill={skill}
        half={getOtherTeam(team)}
        mode={mode}
        onSelect={selection =>
          openMetric({source: 'spots', filter: {...filter, ...selection}})
        }
      />
      <Text variant="caption" tone="muted" align="center">
        {spots.length === 0
          ? translate('reports.court.noMatches')
          : translate(`reports.court.coverage.${skill}`, {
              spotCount: skillSpots.length,
              ballCount:
                skill === 'serve'
                  ? counts.serveAttempts
                  : counts.attack.attempts,
            })}
      </Text>
    </View>
  );
}
