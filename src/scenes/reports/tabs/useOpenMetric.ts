import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import type {SceneNavigation} from 'scenes/routes';
import type {Metric} from 'stats/metrics';
import type {Report} from 'stats/report';

/** Returns the handler that opens the rallies behind a number of `report`. */
export function useOpenMetric(report: Report): (metric: Metric) => void {
  const navigation = useNavigation<SceneNavigation>();
  return useCallback(
    metric =>
      navigation.navigate('rallyList', {
        seasonId: report.season.id,
        matchIds:
          metric.matchIds ??
          report.matches.map(({state}) => state.log.match.id),
        setIndex:
          report.scope === 'set' ? report.sets[0]?.state.log.index : undefined,
        metric,
      }),
    [navigation, report],
  );
}
