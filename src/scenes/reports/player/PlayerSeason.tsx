import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Player} from 'types/player';
import {EmptyState} from 'components/EmptyState';
import {OpenMetricContext} from 'components/MetricButton';
import {formatRosterName} from 'formatting/seasons';
import {translate} from 'i18n';
import {PanelRow} from 'scenes/reports/tabs/parts/panel-row';
import type {AnalyzedMatch} from 'stats/analyzeMatch';
import type {SeasonRoster} from 'stats/report';

import {MatchTable} from './match-table';
import {SeasonLine} from './season-line';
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
  const spotPanelProps = {playerId: player.id, spots, onOpenMetric};
  return (
    <OpenMetricContext value={onOpenMetric}>
      <PanelRow>
        <SeasonLine
          player={player}
          seasonCounts={seasonCounts}
          matchCount={appearances.length}
        />
        <TrendPanel
          appearances={appearances}
          initialStatisticId={initialSelection.statisticId}
        />
      </PanelRow>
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
