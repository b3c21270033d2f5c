import {useMemo, useState, type ReactElement} from 'react';

import {CourtChart} from 'components/CourtChart';
import {EmptyState} from 'components/EmptyState';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import type {CourtChartMode} from 'formatting/courtChartSvg';
import {translate} from 'i18n';
import {ChipRow} from 'scenes/reports/tabs/parts/chip-row';
import type {Metric} from 'stats/metrics';
import {filterSpots} from 'stats/spots';
import type {SpotSkill, Totals} from 'stats/totals';

import {useStyles} from './styles';

interface SpotPanelProps {
  playerId: string;
  skill: SpotSkill;
  /** The season's spots, of which the panel shows the player's. */
  spots: Totals['spots'];
  /** The player's attempts at `skill`, with or without a spot. */
  ballCount: number;
  onOpenMetric: (metric: Metric) => void;
}

const MODES = ['heatMap', 'spots'] as const;

export function SpotPanel({
  playerId,
  skill,
  spots,
  ballCount,
  onOpenMetric,
}: SpotPanelProps): ReactElement | null {
  const styles = useStyles();
  const [mode, setMode] = useState<CourtChartMode>('heatMap');
  const filter = useMemo(
    () => ({team: 'us', skill, playerKey: playerId}) as const,
    [skill, playerId],
  );
  const playerSpots = useMemo(
    () => filterSpots(spots, filter),
    [spots, filter],
  );
  const title = translate(`reports.filters.skills.${skill}`);
  if (ballCount === 0) {
    return null;
  }
  if (playerSpots.length === 0) {
    return (
      <Panel title={title} style={styles.courtPanel}>
        <EmptyState
          title={translate('reports.court.empty.title')}
          hint={translate('reports.court.empty.us', {
            skill: translate(`volleyball.kinds.${skill}`),
          })}
        />
      </Panel>
    );
  }
  return (
    <Panel
      title={title}
      hint={translate('reports.court.viewpoints.us')}
      style={styles.courtPanel}>
      <CourtChart
        title={title}
        spots={playerSpots}
        skill={skill}
        half="them"
        mode={mode}
        onSelect={selection =>
          onOpenMetric({source: 'spots', filter: {...filter, ...selection}})
        }
      />
      <Text variant="caption" tone="muted" align="center">
        {translate('playerReport.spotCoverage', {
          spotCount: playerSpots.length,
          ballCount,
        })}
      </Text>
      <ChipRow
        label={translate('reports.filters.mode')}
        options={MODES.map(value => ({
          value,
          label: translate(`reports.filters.modes.${value}`),
        }))}
        value={mode}
        onSelect={setMode}
      />
    </Panel>
  );
}
