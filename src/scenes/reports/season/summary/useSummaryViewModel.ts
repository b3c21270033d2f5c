import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import type {SceneNavigation} from 'scenes/routes';
import type {Report} from 'stats/report';
import {buildSeasonRecord, type SeasonRecord} from 'stats/seasonRecord';

interface SummaryViewModel {
  record: SeasonRecord;
  isPlayerListOpen: boolean;
  onTogglePlayerList: () => void;
  onOpenPlayer: (playerId: string) => void;
  onExport: () => void;
}

export function useSummaryViewModel({
  season,
  matches,
}: Report): SummaryViewModel {
  const navigation = useNavigation<SceneNavigation>();
  const [isPlayerListOpen, setIsPlayerListOpen] = useState(false);
  return {
    record: buildSeasonRecord(matches),
    isPlayerListOpen,
    onTogglePlayerList: () => setIsPlayerListOpen(!isPlayerListOpen),
    onOpenPlayer: playerId =>
      navigation.navigate('playerReport', {seasonId: season.id, playerId}),
    onExport: () =>
      navigation.navigate('export', {
        seasonId: season.id,
        matchIds: matches.map(({state}) => state.log.match.id),
      }),
  };
}
