import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Player} from 'types/player';
import {EmptyState} from 'components/EmptyState';
import {JerseyBadge} from 'components/JerseyBadge';
import {OpenMetricContext} from 'components/MetricButton';
import {Text} from 'components/Text';
import {
  describePositions,
  formatRosterName,
  joinDetails,
} from 'formatting/seasons';
import {buildSeasonLine} from 'formatting/tables/appearanceTable';
import {translate} from 'i18n';
import {FigureRow} from 'scenes/reports/tabs/parts/figure-row';
import type {AnalyzedMatch} from 'stats/analyzeMatch';
import type {SeasonRoster} from 'stats/report';

import {MatchTable} from './match-table';
import {SpotPanel} from './SpotPanel';
import {useStyles} from './styles';
import {TrendPanel} from './trend';
import {usePlayerReportViewModel} from './usePlayerReportViewModel';

interface PlayerSeasonProps {
  roster: SeasonRoster;
  player: Player;
  matches: AnalyzedMatch[];
}

/** Shows no other player's numbers, so that the page can be shown to the player or a parent. */
export function PlayerSeason({
  roster,
  player,
  matches,
}: PlayerSeasonProps): ReactElement {
  const styles = useStyles();
  const {seasonCounts, appearances, spots, initialSelection, onOpenMetric} =
    usePlayerReportViewModel(roster, player, matches);
  if (seasonCounts === undefined) {
    return (
      <EmptyState
        title={translate('playerReport.empty.title')}
        hint={translate('playerReport.empty.hint', {
          name: formatRosterName(player),
        })}
      />
    );
  }
  const playingTime = translate('playerReport.basis', {
    matches: translate('playerReport.matches', {count: appearances.length}),
    sets: translate('playerReport.sets', {count: seasonCounts.setsPlayed}),
  });
  const spotPanelProps = {playerId: player.id, spots, onOpenMetric};
  return (
    <OpenMetricContext value={onOpenMetric}>
      <View style={styles.identity}>
        <JerseyBadge
          jersey={player.jersey}
          isLibero={player.positions.includes('L')}
        />
        <View style={styles.identityText}>
          <Text variant="heading">
            {joinDetails([describePositions(player), playingTime])}
          </Text>
          <Text variant="caption" tone="muted">
            {translate('playerReport.scope')}
          </Text>
        </View>
      </View>
      <FigureRow
        totals={buildSeasonLine(player.id, seasonCounts)}
        labelField="abbreviation"
      />
      <TrendPanel
        appearances={appearances}
        initialStatisticId={initialSelection.statisticId}
      />
      <View style={styles.courts}>
        <SpotPanel
          {...spotPanelProps}
          skill="attack"
          ballCount={seasonCounts.attack.attempts}
        />
        <SpotPanel
          {...spotPanelProps}
          skill="serve"
          ballCount={seasonCounts.serveAttempts}
        />
      </View>
      <MatchTable
        playerId={player.id}
        appearances={appearances}
        seasonCounts={seasonCounts}
        initialGroupId={initialSelection.groupId}
      />
    </OpenMetricContext>
  );
}
